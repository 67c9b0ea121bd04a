import { eq, sql } from "drizzle-orm";
import { memoize } from "lodash-es";
import type { AppDependencies } from "../../app.ts";
import { getLocalDate } from "../../clock.ts";
import type { Database } from "../../database/connection.ts";
import { users, type UserRow } from "../../database/schema/accounts.ts";
import { applications, memberships } from "../../database/schema/membership.ts";
import { ApiError } from "../../http/errors.ts";
import { serializeApplication } from "../applications/applications.ts";
import { serializeMembership, serializeProgress } from "../membership/memberships.ts";
import type { Account, User, UserUpdate } from "./schemas.ts";
import { lockUser } from "./userLock.ts";

const prepareAccountQuery = memoize((database: Database) =>
  database
    .select({ user: users, application: applications, membership: memberships })
    .from(users)
    .leftJoin(applications, eq(applications.userId, users.id))
    .leftJoin(memberships, eq(memberships.userId, users.id))
    .where(eq(users.id, sql.placeholder("userId")))
    .prepare(),
);

export async function getAccount({ database, clock }: AppDependencies, userId: string): Promise<Account> {
  const [row] = await prepareAccountQuery(database).execute({ userId });
  if (!row) throw new ApiError("unauthenticated", "account has been deleted");

  const { user, application, membership } = row;
  return {
    user: serializeUser(user),
    application: application && serializeApplication(application),
    membership: membership && serializeMembership(membership, getLocalDate(clock.getNow(), user.timezone)),
    progress: serializeProgress(membership),
  };
}

/** A secondary sport that becomes the primary sport leaves the stored list of secondary sports. */
export async function updateUser(database: Database, userId: string, update: UserUpdate): Promise<void> {
  await database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);

    const primarySport = update.primarySport ?? user.primarySport;
    if (update.secondarySports?.some((sportId) => sportId === primarySport)) {
      throw new ApiError("invalid_request", `body.secondarySports: contains the primary sport ${primarySport}`);
    }

    const secondarySports = update.secondarySports ?? user.secondarySports.filter((id) => id !== primarySport);
    await transaction
      .update(users)
      .set({ ...update, secondarySports })
      .where(eq(users.id, userId));
  });
}

function serializeUser(user: UserRow): User {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    primarySport: user.primarySport,
    secondarySports: user.secondarySports,
    level: user.level,
    reminderTime: user.reminderTime,
    timezone: user.timezone,
    onboardingCompleted: user.onboardingCompleted,
    createdAt: user.createdAt.toISOString(),
  };
}
