// Outcomes by column: guest, member, another member, suspended member, moderator, admin. A refusal is its code.
export const OK = "ok";
const NO_TOKEN = "unauthorized";

export const ANYONE = [OK, OK, OK, OK, OK, OK];
export const MEMBERS = [NO_TOKEN, OK, OK, OK, OK, OK];
export const STAFF = [NO_TOKEN, "forbidden", "forbidden", "forbidden", OK, OK];
export const ADMINS = STAFF.with(4, "forbidden");

/** Staff are refused like any other stranger. */
export const ownerOnly = (refusal = "not_found") => [NO_TOKEN, OK, refusal, OK, refusal, refusal];
export const unlessSuspended = (outcomes) => outcomes.with(3, "suspended");
export const orAdmins = (outcomes) => outcomes.with(5, OK);

/** A request about the scene's thing of this name, which gives the path its id. */
export const on =
  (thing, parts = {}) =>
  async (scene) => {
    const { id } = thing === "owner" ? scene.owner : await scene[thing]();
    return {
      params: { id, userId: id, sessionId: id },
      ...(typeof parts === "function" ? await parts(scene) : parts),
    };
  };
