import type { AccessTokens } from "@server/crypto/accessTokens";
import type { Cipher } from "@server/crypto/cipher";
import type { Signer } from "@server/crypto/signer";
import type { Pools } from "@server/db/pools";
import type { Feature } from "@server/feature";
import type { SpendAllowance } from "@server/http/rateLimits";
import type { Mailer } from "@server/mail/mailer";
import type { PushSender } from "@server/push/sender";
import type { Bus } from "@server/realtime/bus";
import type { Settings } from "@server/settings";
import type { Logger } from "pino";

/** What routes and jobs work with. `startServer` builds it once. */
export interface Services {
  settings: Settings;
  features: Feature[];
  log: Logger;
  pools: Pools;
  bus: Bus;
  cipher: Cipher;
  signer: Signer;
  accessTokens: AccessTokens;
  spendAllowance: SpendAllowance;
  mailer: Mailer;
  /** Null where the operator runs no push gateway. */
  pushSender: PushSender | null;
}
