import type { Signer } from "@server/crypto/signer";
import type { DbPool } from "@server/db/pools";
import { Problem } from "@server/http/problem";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

export interface Rate {
  count: number;
  perS: number;
}

export const MINUTE_S = 60;
export const HOUR_S = 60 * MINUTE_S;
export const DAY_S = 24 * HOUR_S;

/** Counts one use under `key`, across all server processes, and refuses past the rate. */
export type SpendAllowance = (rate: Rate, key: string) => Promise<void>;

export function createRateLimits(pool: DbPool, signer: Signer, factor: number): SpendAllowance {
  const limiters = new WeakMap<Rate, RateLimiterPostgres>();

  return async (rate, key) => {
    const limiter =
      limiters.get(rate) ??
      new RateLimiterPostgres({
        storeClient: pool.pg,
        storeType: "pool",
        tableName: "rate_limits",
        tableCreated: true,
        clearExpiredByTimeout: false,
        points: rate.count * factor,
        duration: rate.perS,
      });
    limiters.set(rate, limiter);
    try {
      await limiter.consume(signer.sign("rate", `${rate.perS} ${key}`));
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      throw new Problem("rate_limited", { details: { retryAfterS: Math.ceil(refusal.msBeforeNext / 1000) } });
    }
  };
}
