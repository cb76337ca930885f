// `npm run operate -- <command>`: what an operator does from the server's shell.
import type { Role } from "@domain/account/member";
import { appoint } from "@server/admin/roles";
import { exitForFailure, exitWith, readEnvironment } from "@server/commandLine";
import { resealColumn } from "@server/crypto/reseal";
import { openPools } from "@server/db/pools";
import { settingsOf } from "@server/environment";
import { features } from "@server/features";
import { toProblem } from "@server/http/problem";
import { createLog } from "@server/log";

const settings = settingsOf(readEnvironment());
const { owner } = openPools(settings.databaseUrl, createLog("error"));

async function setRole(username: string, role: Role): Promise<never> {
  const found = await appoint(owner, username, role).catch((error: Error) => {
    const { code, message } = toProblem(error);
    return code === "internal" ? exitForFailure(error) : exitWith(1, message);
  });
  if (!found) exitWith(1, `Nobody has the username ${username}. Register it in the app first.`);
  exitWith(0, `${username} now has the role ${role}.`);
}

async function reseal(): Promise<never> {
  const lines = [];
  let left = 0;
  for (const place of features.flatMap((feature) => feature.sealedColumns ?? [])) {
    const outcome = await resealColumn(owner, settings.cipherKeys, place);
    lines.push(`${place.table}.${place.column}: ${outcome.resealed} resealed, ${outcome.left} left`);
    left += outcome.left;
  }
  if (left > 0)
    exitWith(1, ...lines, "Some values still need an older key. Check CIPHER_KEYS, and run this again.");
  exitWith(0, ...lines, `Everything is sealed under the key ${settings.cipherKeys[0].id}.`);
}

const [command, username] = process.argv.slice(2);
if (command === "make-admin" && username) await setRole(username, "admin");
if (command === "revoke-admin" && username) await setRole(username, "member");
if (command === "reseal") await reseal().catch(exitForFailure);
exitWith(2, "Usage: npm run operate -- make-admin <username> | revoke-admin <username> | reseal");
