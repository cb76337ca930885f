import type { Db } from "@server/db/queries";
import {
  MOST_PER_REQUEST,
  postToGateway,
  type DevicePush,
  type Gateway,
  type Verdict,
} from "@server/push/gorush";
import type { PushSender } from "@server/push/sender";
import { devicesOf, dropUnregisteredToken } from "@server/push/tokens";
import DataLoader from "dataloader";

/** Sends through the operator's push gateway. Sends that start together share their query and their requests. */
export function createGatewaySender(db: Db, gateway: Gateway): PushSender {
  const devices = new DataLoader((memberIds: readonly string[]) => devicesOf(db, memberIds), {
    cache: false,
  });
  const batcher = () =>
    new DataLoader<DevicePush, Verdict>((pushes) => postToGateway(gateway, pushes), {
      cache: false,
      maxBatchSize: MOST_PER_REQUEST,
    });
  const platforms = { ios: batcher(), android: batcher() };

  async function sendToDevice(push: DevicePush): Promise<Verdict> {
    const verdict = await platforms[push.platform].load(push);
    if (verdict === "unregistered") await dropUnregisteredToken(db, push.token);
    return verdict;
  }

  return {
    async send(userId, title, body, data) {
      const pushes = (await devices.load(userId)).map((device) => ({ ...device, title, body, data }));
      const verdicts = await Promise.all(pushes.map(sendToDevice));
      return verdicts.includes("sent") ? undefined : "no device";
    },
  };
}
