import { throwAwayDeployment } from "@dev/deployment";
import { registerAt } from "@test/support/server";
import { exec } from "node:child_process";
import { promisify } from "node:util";

/** The production build in `folder`, with its operator's shell and a way to register members. */
export async function prepareDeployment(folder = ".") {
  const deployment = await throwAwayDeployment(folder);
  const env = { ...process.env, ...deployment.variables };

  return {
    ...deployment,
    shell: (command) => promisify(exec)(command, { cwd: folder, env }),

    async start(changes = {}) {
      const server = await deployment.start(changes);
      /** A member with one device, whose token is their id. */
      async function register() {
        const member = await registerAt(server.url);
        await member.post("/push-tokens", { token: member.id, platform: "android" });
        return member;
      }
      return { ...server, register };
    },
  };
}
