// `npm run operate -- <command>`: what an operator does from the server's shell.
import { exitForFailure, exitWith, readEnvironment } from "@server/commandLine";
import { appoint } from "@server/admin/roles";
import { resealColumn } from "@server/crypto/reseal";
import { openPools } from "@server/db/pools";
import { settingsOf } from "@server/environment";
import { features } from "@server/features";
import { createLog } from "@server/log";

const settings = settingsOf(readEnvironment());
const { owner } = openPools(settings.databaseUrl, createLog("error"));

async function makeAdmin(username: string): Promise<never> {
  const found = await appoint(owner, username, "admin");
  if (!found) exitWith(1, `Nobody has the username ${username}. Register it in the app first.`);
  exitWith(0, `${username} is now an admin.`);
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
if (command === "make-admin" && username) await makeAdmin(username).catch(exitForFailure);
if (command === "reseal") await reseal().catch(exitForFailure);
exitWith(2, "Usage: npm run operate -- make-admin <username>", "       npm run operate -- reseal");
