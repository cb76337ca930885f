import { ApiError } from "@/api/ApiError";
import { createDiveLog } from "@/dives/sync/engine";
import { syncStateOf } from "@/dives/sync/loggedDive";
import { uploadFile } from "@test/support/mediaFiles";
import { randomUUID } from "node:crypto";

function memoryStorage() {
  const values = new Map();
  const failing = { reads: false, writes: false };
  const guarded = (kind, work) => async (argument) => {
    if (failing[kind]) throw new Error(`The store refuses ${kind}.`);
    return work(argument);
  };
  return {
    values,
    failing,
    getAllKeys: guarded("reads", () => [...values.keys()]),
    multiGet: guarded("reads", (keys) => keys.map((key) => [key, values.get(key) ?? null])),
    multiSet: guarded("writes", (pairs) => pairs.forEach(([key, value]) => values.set(key, value))),
    multiRemove: guarded("writes", (keys) => keys.forEach((key) => values.delete(key))),
  };
}

async function callServer(member, { method, path }, { params, query, body }) {
  const url = `${path.replace(":id", params?.id)}?${new URLSearchParams(query)}`;
  const answer = await member.try[method.toLowerCase()](url, body);
  if (answer.code) throw new ApiError(answer.code, answer.body.error);
  return answer.body;
}

/** What can become of a request. `send` hands it to the real server. */
export const NETWORKS = {
  good: (send) => send(),
  offline: () => Promise.reject(new ApiError("offline")),
  losesAnswers: (send) => send().finally(() => Promise.reject(new ApiError("timeout"))),
};

/** The app's dive log on a phone whose store is a Map, and whose `network` and `upload` a test may replace. */
export function diveDevice(member, storage = memoryStorage()) {
  const device = {
    storage,
    room: Infinity,
    network: NETWORKS.good,
    upload: () => uploadFile(member),
    requests: [],
    forgotten: [],
    restart() {
      device.log = createDiveLog({
        storage,
        keyPrefix: `${member.id}.`,
        room: device.room,
        newId: randomUUID,
        call(endpoint, input) {
          device.requests.push(`${endpoint.method} ${endpoint.path}`);
          return device.network(() => callServer(member, endpoint, input), input);
        },
        uploadFile: (file) => device.upload(file),
        forgetFile: (file) => device.forgotten.push(file.id),
        onServerChanged() {},
      });
    },
    /** Gives the failure, if there was one. */
    sync: () => device.log.sync().catch((error) => error),
    dives: () => device.log.state.dives ?? [],
    find: (id) => device.dives().find(({ fields }) => fields.id === id),
    stateOf: (id) => syncStateOf(device.find(id)),
    add: (fields, addedFiles) => device.log.save({ fields, addedFiles }),
    edit: (id, changes, opened = device.find(id)) =>
      device.log.save({ fields: { ...opened.fields, ...changes }, opened }),
  };
  device.restart();
  return device;
}

/** Two phones of a new member, both holding these dives. */
export async function syncedPair(server, ...dives) {
  const member = await server.register();
  for (const dive of dives) await member.post("/dives", dive);
  const [phone, tablet] = [diveDevice(member), diveDevice(member)];
  await Promise.all([phone.log.sync(), tablet.log.sync()]);
  return { member, phone, tablet };
}
