import { and, eq, gte, lte } from "drizzle-orm";
import type { Transaction } from "../../database/connection.ts";
import { syntheses } from "../../database/schema/syntheses.ts";

/** Deletes the user's syntheses that cover `localDate`. The caller holds the lock on the user's row. */
export async function invalidateSyntheses(transaction: Transaction, userId: string, localDate: string): Promise<void> {
  await transaction
    .delete(syntheses)
    .where(and(eq(syntheses.userId, userId), gte(syntheses.endDate, localDate), lte(syntheses.startDate, localDate)));
}
