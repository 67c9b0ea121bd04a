import { eq } from "drizzle-orm";
import { getLocalDate } from "../../clock.ts";
import type { Database, Queryable } from "../../database/connection.ts";
import { users, type UserRow } from "../../database/schema/accounts.ts";
import { memberships, type MembershipRow } from "../../database/schema/membership.ts";
import type { Membership, Progress } from "./schemas.ts";

type MemberOverview = Membership & Progress & Pick<UserRow, "email" | "displayName" | "primarySport">;

export async function findMembership(database: Queryable, userId: string): Promise<MembershipRow | undefined> {
  const [membership] = await database.select().from(memberships).where(eq(memberships.userId, userId));

  return membership;
}

/** Lists one cohort's members, or all members when `cohortNumber` is omitted, in order of joining. */
export async function listMembers(database: Database, now: Date, cohortNumber?: number): Promise<MemberOverview[]> {
  const rows = await database
    .select({ membership: memberships, user: users })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(cohortNumber === undefined ? undefined : eq(memberships.cohortNumber, cohortNumber))
    .orderBy(memberships.cohortNumber, memberships.joinedAt);

  return rows.map(({ membership, user: { email, displayName, primarySport, timezone } }) => ({
    email,
    displayName,
    primarySport,
    ...serializeMembership(membership, getLocalDate(now, timezone)),
    ...serializeProgress(membership),
  }));
}

/** `today` is the current date in the member's time zone. */
export function serializeMembership(membership: MembershipRow, today: string): Membership {
  return {
    userId: membership.userId,
    cohortNumber: membership.cohortNumber,
    founding: membership.foundingNumber !== null,
    foundingNumber: membership.foundingNumber,
    windowStart: membership.windowStart,
    windowEnd: membership.windowEnd,
    lifetimeAccess: membership.lifetimeAccess,
    foundingStatus: getFoundingStatus(membership, today),
  };
}

export function serializeProgress(membership: MembershipRow | null): Progress {
  if (!membership) return { activeDayCount: 0, spaceUnlocked: false, foundingDayCount: 0 };

  const { activeDayCount, spaceUnlocked, foundingDayCount } = membership;
  return { activeDayCount, spaceUnlocked, foundingDayCount };
}

/** Derived on every read, so a window lapses without a scheduled job and a late upload can still earn it. */
function getFoundingStatus({ windowEnd, lifetimeAccess }: MembershipRow, today: string): Membership["foundingStatus"] {
  if (windowEnd === null) return "none";
  if (lifetimeAccess) return "earned";

  return today > windowEnd ? "lapsed" : "in_progress";
}
