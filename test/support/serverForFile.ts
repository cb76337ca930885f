import { startTestServer } from "@test/support/server";
import { afterAll } from "vitest";

/** A server that lives as long as the test file: `const server = await serverForFile()`. */
export async function serverForFile(options = {}) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
