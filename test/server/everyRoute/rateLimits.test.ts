import { ENDPOINTS, send } from "@test/server/everyRoute/requests";
import { newScene } from "@test/server/everyRoute/scene";
import { TABLE } from "@test/server/everyRoute/table";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile({ settings: { rateLimitFactor: 0.1 } });

test.each([
  "POST /topics",
  "POST /topics/:id/posts",
  "POST /reports",
  "POST /friends/:userId/request",
  "POST /support-tickets",
])("%s refuses a flood from one member, and still serves another", async (route) => {
  const scene = await newScene(server);
  const request = await TABLE[route][1](scene);
  const statusFor = async (member) => (await send(server, member, ENDPOINTS[route], request)).status;
  const flood = await Promise.all(Array.from({ length: 70 }, () => statusFor(scene.owner)));
  expect(new Set(flood)).toEqual(new Set([200, 429]));
  expect(await statusFor(await scene.stranger())).toBe(200);
});
