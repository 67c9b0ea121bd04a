import { eq } from "drizzle-orm";
import type { Transaction } from "../../database/connection.ts";
import { users, type UserRow } from "../../database/schema/accounts.ts";
import { ApiError } from "../../http/errors.ts";

/**
 * Locks the user's row until the transaction ends. Every transaction that writes a user's data starts here,
 * which serialises those writes, orders revisions by commit, and excludes a concurrent account deletion.
 */
export async function lockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  const user = await lockUserIfExists(transaction, userId);
  if (!user) throw new ApiError("unauthenticated", "account has been deleted");

  return user;
}

export async function lockUserIfExists(transaction: Transaction, userId: string): Promise<UserRow | undefined> {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for("update");

  return user;
}
