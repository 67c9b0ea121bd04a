import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import type { AppDependencies } from "../../app.ts";
import { users } from "../../database/schema/accounts.ts";
import { applications, type ApplicationRow } from "../../database/schema/membership.ts";
import { ApiError } from "../../http/errors.ts";
import { lockUser } from "../accounts/userLock.ts";
import { findMembership } from "../membership/memberships.ts";
import type { Application, ApplicationInput } from "./schemas.ts";

export async function submitApplication(
  { database, clock }: AppDependencies,
  userId: string,
  { displayName, sport, level, motivation }: ApplicationInput,
): Promise<Application> {
  const submittedAt = clock.getNow();
  const application: ApplicationRow = {
    id: randomUUID(),
    userId,
    sport,
    level,
    motivation,
    status: "pending",
    submittedAt,
  };

  await database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    if (await findMembership(transaction, userId)) throw new ApiError("already_member", "user is already a member");

    await transaction.update(users).set({ displayName, level }).where(eq(users.id, userId));
    await transaction.delete(applications).where(eq(applications.userId, userId));
    await transaction.insert(applications).values(application);
  });

  return serializeApplication(application);
}

export function serializeApplication(application: ApplicationRow): Application {
  const { id, userId, sport, level, motivation, status, submittedAt } = application;

  return { id, userId, sport, level, motivation, status, submittedAt: submittedAt.toISOString() };
}
