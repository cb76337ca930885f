import { memberClient } from "@dev/apiClient";
import { startPushGateway } from "@dev/pushGateway";
import { createGatewaySender } from "@server/push/gateway";
import { PASSWORD } from "@test/support/server";
import { serverForFile } from "@test/support/serverForFile";
import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, describe, expect, test } from "vitest";

const server = await serverForFile();
const DATA = { kind: "safety.alert", url: "/alerts/1", deliveryId: randomUUID(), tone: "loud" };

const tokensOf = async (member) =>
  (await server.query("select token from push_tokens where user_id = $1 order by token", [member.id])).map(
    ({ token }) => token,
  );

async function signInAgain({ username }) {
  return memberClient(
    server.url,
    await server.guest.post("/auth/login", { login: username, password: PASSWORD }),
  );
}

async function memberWithTwoPhones() {
  const member = await server.register();
  const [android, ios] = [`android:${member.id}`, `ios-${member.id}`];
  await member.post("/push-tokens", { token: ios, platform: "ios" });
  await (await signInAgain(member)).post("/push-tokens", { token: android, platform: "android" });
  return { member, android, ios };
}

describe("device tokens", () => {
  test("a token belongs to whoever registered it last, and replaces that sign-in's earlier one", async () => {
    const [{ member, android, ios }, next] = await Promise.all([memberWithTwoPhones(), server.register()]);
    await next.post("/push-tokens", { token: "an-earlier-token", platform: "ios" });
    await next.post("/push-tokens", { token: ios, platform: "ios" });
    expect(await tokensOf(member)).toEqual([android]);
    expect(await tokensOf(next)).toEqual([ios]);
    expect((await next.try.post("/push-tokens", { token: "not a token", platform: "ios" })).code).toBe(
      "invalid",
    );
  });

  test.each([
    ["signing out", (member) => member.post("/auth/logout", {})],
    ["switching notifications off", (member) => member.delete("/push-tokens")],
  ])("%s removes only that device's token", async (_, act) => {
    const { member, android } = await memberWithTwoPhones();
    await act(member);
    expect(await tokensOf(member)).toEqual([android]);
  });

  test("a sign-in that expires leaves its token", async () => {
    const { member, android, ios } = await memberWithTwoPhones();
    await server.query("update sign_ins set last_used_at = now() - interval '2 years' where user_id = $1", [
      member.id,
    ]);
    await server.runRetention();
    expect((await member.try.get("/me")).status).toBe(401);
    expect(await tokensOf(member)).toEqual([android, ios]);
  });
});

describe("the gateway sender", () => {
  let gateway, send;
  beforeEach(async () => {
    gateway = await startPushGateway();
    const sender = createGatewaySender(server.services.pools.alerts, {
      url: `${gateway.url}/`,
      appId: "app.nefes",
    });
    send = (member, data = DATA) => sender.send(member.id, "Overdue", "Call them.", data);
  });
  afterEach(() => gateway.stop());

  test("words a loud push for each platform", async () => {
    const { member, android, ios } = await memberWithTwoPhones();
    await send(member);
    const common = {
      title: "Overdue",
      message: "Call them.",
      priority: "high",
      sound: "default",
      data: { body: DATA },
    };
    expect(gateway.deliveredTo(ios)).toMatchObject([
      {
        ...common,
        platform: 1,
        topic: "app.nefes",
        collapse_id: DATA.deliveryId,
        interruption_level: "time-sensitive",
      },
    ]);
    expect(gateway.deliveredTo(ios)[0].expiration - Date.now() / 1000).toBeCloseTo(86_400, -3);
    expect(gateway.deliveredTo(android)).toMatchObject([
      {
        ...common,
        platform: 2,
        android: { notification: { channel_id: "alerts-v1", tag: DATA.deliveryId } },
      },
    ]);
    expect(gateway.deliveredTo(android)[0]).not.toHaveProperty("topic");
  });

  test("gives a quiet push no sound", async () => {
    const { member, android, ios } = await memberWithTwoPhones();
    await send(member, { ...DATA, tone: "quiet" });
    expect(gateway.delivered.map(({ sound }) => sound)).toEqual([undefined, undefined]);
    expect(gateway.deliveredTo(ios)[0].interruption_level).toBe("passive");
    expect(gateway.deliveredTo(android)[0].android.notification.channel_id).toBe("quiet-v1");
  });

  test("shares requests of 100 at most, and fails only the push that `logs` names", async () => {
    const [lucky, unlucky] = await Promise.all([memberWithTwoPhones(), memberWithTwoPhones()]);
    gateway.faults.set(unlucky.ios, `Post "/3/device/${unlucky.ios}": connection reset`);
    const members = Array.from({ length: 150 }, (_, place) => (place === 120 ? unlucky : lucky).member);
    const results = await Promise.allSettled(members.map((member) => send(member)));
    expect(results.flatMap(({ status }, place) => (status === "rejected" ? place : []))).toEqual([120]);
    expect(results[120].reason.message).toBe('The push was refused: Post "/3/device/…": connection reset');
    expect(gateway.requests.map((request) => request.length).sort()).toEqual([100, 100, 50, 50]);
  });

  test.each([
    ["Unregistered", "Requested entity was not found."],
    ["ExpiredToken", "NotRegistered"],
  ])("drops tokens that get “%s” and “%s”", async (fromApple, fromGoogle) => {
    const { member, android, ios } = await memberWithTwoPhones();
    gateway.faults.set(ios, fromApple);
    expect(await send(member)).toBeUndefined();
    expect(await tokensOf(member)).toEqual([android]);
    gateway.faults.set(android, fromGoogle);
    expect(await send(member)).toBe("no device");
    expect(await tokensOf(member)).toEqual([]);
  });

  test("keeps a token that a misconfigured gateway calls bad", async () => {
    const { member, android, ios } = await memberWithTwoPhones();
    gateway.faults.set(ios, "BadDeviceToken");
    await expect(send(member)).rejects.toThrow("BadDeviceToken");
    expect(await tokensOf(member)).toEqual([android, ios]);
  });

  test("fails when the gateway silently drops a platform, and still reaches the other phone", async () => {
    const { member, ios } = await memberWithTwoPhones();
    gateway.switchedOff.add("android");
    await expect(send(member)).rejects.toThrow("has android switched off");
    await expect.poll(() => gateway.deliveredTo(ios)).toHaveLength(1);
  });

  test("fails when the gateway answers with an error", async () => {
    gateway.status = 500;
    await expect(send((await memberWithTwoPhones()).member)).rejects.toThrow("answered 500");
  });

  test("asks the gateway nothing for a member with no device", async () => {
    expect(await send(await server.register())).toBe("no device");
    expect(gateway.requests).toEqual([]);
  });
});
