import { SOCKET_PATH, TOKEN_PROTOCOL_PREFIX } from "@domain/socket";
import type { Bearer } from "@server/crypto/accessTokens";
import { sql, type Db } from "@server/db/queries";
import { Problem } from "@server/http/problem";
import type { Services } from "@server/services";
import { STATUS_CODES, type IncomingMessage } from "node:http";
import type { Duplex } from "node:stream";

/** Those of these sign-ins that may hold a socket. */
export async function standingSignIns(db: Db, signInIds: string[]): Promise<Set<string>> {
  const rows = await db.many<{ id: string }>(sql`
    select s.id from sign_ins s join users u on u.id = s.user_id where s.id = any(${signInIds}) and not u.leaving`);
  return new Set(rows.map(({ id }) => id));
}

function tokenOf({ headers }: IncomingMessage): string {
  const protocols = headers["sec-websocket-protocol"]?.split(",").map((protocol) => protocol.trim());
  const offered = protocols?.find((protocol) => protocol.startsWith(TOKEN_PROTOCOL_PREFIX));
  return (
    offered?.slice(TOKEN_PROTOCOL_PREFIX.length) ?? headers.authorization?.replace(/^Bearer /i, "") ?? ""
  );
}

export async function bearerOfUpgrade(
  request: IncomingMessage,
  { accessTokens, pools }: Services,
): Promise<Bearer> {
  if (request.url?.split("?")[0] !== SOCKET_PATH) throw new Problem("not_found");
  const bearer = accessTokens.read(tokenOf(request));
  if (bearer && (await standingSignIns(pools.owner, [bearer.signInId])).size > 0) return bearer;
  throw new Problem("unauthorized");
}

/** Answers as the API would. Node hands over an upgrade's bare connection, with no response object. */
export function refuseUpgrade(connection: Duplex, problem: Problem): void {
  const body = JSON.stringify(problem);
  const head = [
    `HTTP/1.1 ${problem.status} ${STATUS_CODES[problem.status]}`,
    "Connection: close",
    "Content-Type: application/json",
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  connection.end([...head, "", body].join("\r\n"), () => connection.destroy());
}
