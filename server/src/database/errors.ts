import { DrizzleQueryError } from "drizzle-orm";
import { z } from "zod";

const TRANSIENT_ERROR_CODES = ["ER_CON_COUNT_ERROR", "ER_LOCK_DEADLOCK", "ER_LOCK_WAIT_TIMEOUT", "ER_SERVER_SHUTDOWN"];

/** mysql2 sets `fatal` when a connection cannot be opened or is lost. */
const driverErrorSchema = z.object({ code: z.string().default(""), fatal: z.boolean().default(false) });

export function isDuplicateKeyError(error: unknown): boolean {
  return parseDriverError(error)?.code === "ER_DUP_ENTRY";
}

export function isMissingTableError(error: unknown): boolean {
  return parseDriverError(error)?.code === "ER_NO_SUCH_TABLE";
}

/** Whether the same query can be expected to succeed later. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const driverError = parseDriverError(error);

  return driverError !== undefined && (driverError.fatal || TRANSIENT_ERROR_CODES.includes(driverError.code));
}

function parseDriverError(error: unknown): z.infer<typeof driverErrorSchema> | undefined {
  return driverErrorSchema.safeParse(error instanceof DrizzleQueryError ? error.cause : error).data;
}
