import { getTableName } from "drizzle-orm";
import { mapValues } from "lodash-es";
import { RateLimiterMySQL, RateLimiterRes } from "rate-limiter-flexible";
import type { Database } from "../database/connection.ts";
import { rateLimits } from "../database/schema/accounts.ts";
import { hashSecret } from "../features/auth/tokens.ts";
import { ApiError } from "./errors.ts";

const RATE_LIMITS = {
  signInMailsPerAddress: { points: 5, durationSec: 15 * 60, unit: "sign-in mails per address in 15 minutes" },
  signInMailsPerIp: { points: 100, durationSec: 15 * 60, unit: "sign-in mails per IP address in 15 minutes" },
  wrongInviteCodes: { points: 10, durationSec: 60 * 60, unit: "wrong invite codes per hour" },
  newEntries: { points: 1000, durationSec: 24 * 60 * 60, unit: "new entries per day" },
};

type LimitName = keyof typeof RATE_LIMITS;

export interface RateLimiter {
  /** Counts one use by `subject`, and rejects with a 429 ApiError past the limit. */
  consumePoint(limitName: LimitName, subject: string): Promise<void>;
  refundPoint(limitName: LimitName, subject: string): Promise<void>;
}

/** Returns the primary key in `rate_limits`. It is hashed, so the table holds no email or IP address. */
export function getRateLimitKey(limitName: LimitName, subject: string): string {
  return `${limitName}:${hashSecret(subject)}`;
}

/** Keeps the counters in MySQL, so all processes share them. It uses its own connection: call it outside transactions. */
export function createRateLimiter(database: Database): RateLimiter {
  const limiters = mapValues(
    RATE_LIMITS,
    ({ points, durationSec }) =>
      new RateLimiterMySQL({
        storeClient: database.$client.pool,
        storeType: "pool",
        dbName: database.name,
        tableName: getTableName(rateLimits),
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: "",
        points,
        duration: durationSec,
      }),
  );

  return {
    async consumePoint(limitName, subject) {
      try {
        await limiters[limitName].consume(getRateLimitKey(limitName, subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;

        const { points, unit } = RATE_LIMITS[limitName];
        const retryAfterSec = Math.ceil(rejection.msBeforeNext / 1000);
        throw new ApiError("rate_limited", `exceeded the limit of ${points} ${unit}`, { retryAfterSec });
      }
    },

    async refundPoint(limitName, subject) {
      await limiters[limitName].reward(getRateLimitKey(limitName, subject));
    },
  };
}
