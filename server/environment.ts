import { z } from "@domain/schema";
import type { CipherKey } from "@server/crypto/cipher";
import { DUTIES, type Settings } from "@server/settings";
import { accessSync, constants, mkdirSync } from "node:fs";
import { resolve } from "node:path";
import proxyAddresses from "proxy-addr";

const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];

function succeeds(attempt: () => unknown): boolean {
  try {
    attempt();
    return true;
  } catch {
    return false;
  }
}

/** A variable whose every fault is reported as "NAME must be <rule>". */
function variable(rule: string, holds: (value: string) => boolean = () => true) {
  return z.string(rule).refine(holds, rule);
}

const isUrl = (scheme: RegExp) => (value: string) => scheme.test(value) && URL.canParse(value);
const listOf = (value: string) => value.split(",").map((item) => item.trim());

function isPublicOrigin(value: string): boolean {
  if (!isUrl(/^https?:/)(value)) return false;
  const { protocol, hostname, origin, href } = new URL(value);
  return href === `${origin}/` && (protocol === "https:" || LOOPBACK_HOSTS.includes(hostname));
}

function isWritableFolder(path: string): boolean {
  return succeeds(() => {
    mkdirSync(path, { recursive: true, mode: 0o700 });
    accessSync(path, constants.W_OK);
  });
}

function cipherKeysIn(value: string): CipherKey[] {
  return listOf(value).map((entry) => {
    const [id = "", secret = ""] = entry.split(":");
    return { id, secret: Buffer.from(secret, "base64") };
  });
}

function areCipherKeys(value: string): boolean {
  const keys = cipherKeysIn(value);
  const idsDiffer = new Set(keys.map(({ id }) => id)).size === keys.length;
  return idsDiffer && keys.every(({ id, secret }) => /^[\w-]+$/.test(id) && secret.length === 32);
}

const variables = z.object({
  DATABASE_URL: variable("PostgreSQL's address: postgres://user:password@host/database", (value) =>
    /^postgres(ql)?:\/\//.test(value),
  ),
  PUBLIC_URL: variable(
    "the https address that members use, with no path (http only on loopback)",
    isPublicOrigin,
  ),
  TOKEN_SECRET: variable(
    "at least 32 random characters: openssl rand -base64 32",
    (value) => value.length >= 32,
  ),
  CIPHER_KEYS: variable(
    "id:key pairs, newest first, with distinct ids and keys from: openssl rand -base64 32",
    areCipherKeys,
  ),
  MEDIA_DIR: variable("a folder that the server can write to", isWritableFolder),
  SMTP_URL: variable("the mail server's address: smtps://user:password@host", isUrl(/^smtps?:\/\/./)),
  MAIL_FROM: variable("the sender of mail: Nefes <nefes@example.org>", (value) => value.includes("@")),
  PUSH_GATEWAY_URL: variable(
    'the push gateway\'s address, or "none" to run without pushes',
    (value) => value === "none" || isUrl(/^https?:/)(value),
  ),
  OPERATOR_NAME: variable("the name of whoever answers for members' data"),
  OPERATOR_CONTACT: variable("an address at which members reach the operator"),
  HOST: z.string().default("127.0.0.1"),
  PORT: variable("a port number", (value) => /^\d+$/.test(value) && Number(value) < 2 ** 16).default("3000"),
  TRUSTED_PROXIES: variable("the TLS proxy's addresses or subnets, separated by commas", (value) =>
    succeeds(() => proxyAddresses.compile(listOf(value))),
  ).default("loopback"),
  DUTIES: z.enum(DUTIES, "all, web or jobs").default("all"),
  APP_ID: z.string().default("app.nefes"),
  RATE_LIMIT_FACTOR: variable("a whole number from 1", (value) => /^[1-9]\d{0,5}$/.test(value)).default("1"),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error"], "debug, info, warn or error").default("info"),
});

export type Environment = z.output<typeof variables>;

/** Checks the configuration. An empty variable counts as unset, and no fault quotes a value. */
export function checkEnvironment(given: NodeJS.Dict<string>): {
  environment?: Environment;
  faults: string[];
} {
  const { data, error } = variables.safeParse(
    Object.fromEntries(Object.entries(given).filter(([, value]) => value)),
  );
  return {
    environment: data,
    faults: error?.issues.map(({ path, message }) => `${path.join()} must be ${message}`) ?? [],
  };
}

export function settingsOf(environment: Environment): Settings {
  return {
    databaseUrl: environment.DATABASE_URL,
    host: environment.HOST,
    port: Number(environment.PORT),
    publicUrl: new URL(environment.PUBLIC_URL).origin,
    trustedProxies: listOf(environment.TRUSTED_PROXIES),
    duties: environment.DUTIES,
    tokenSecret: environment.TOKEN_SECRET,
    cipherKeys: cipherKeysIn(environment.CIPHER_KEYS) as Settings["cipherKeys"],
    mediaDir: resolve(environment.MEDIA_DIR),
    webDir: resolve("dist/web"),
    operator: { name: environment.OPERATOR_NAME, contact: environment.OPERATOR_CONTACT },
    rateLimitFactor: Number(environment.RATE_LIMIT_FACTOR),
  };
}
