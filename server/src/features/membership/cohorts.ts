import { randomInt } from "node:crypto";
import { and, count, eq, isNull } from "drizzle-orm";
import { times } from "lodash-es";
import type { Database, Queryable } from "../../database/connection.ts";
import { cohorts, foundingCounter, invites, type CohortRow } from "../../database/schema/membership.ts";
import { UsageError } from "../../process.ts";
import { COHORT_SIZE } from "./rules.ts";
import { INVITE_CODE_LENGTH } from "./schemas.ts";

/** Leaves out 0, O, 1, I and L, which look alike. */
const INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

type CohortStatus = "open" | "full" | "closed";

type CohortOverview = CohortRow & { status: CohortStatus; unusedCodeCount: number };

export function getCohortStatus({ closedAt, redeemedCount }: CohortRow): CohortStatus {
  if (closedAt) return "closed";

  return redeemedCount >= COHORT_SIZE ? "full" : "open";
}

/** Returns the new cohort's number. */
export async function createCohort(database: Database, now: Date): Promise<number> {
  await database.insert(foundingCounter).ignore().values({ id: 1 });
  const [{ insertId }] = await database.insert(cohorts).values({ createdAt: now });

  return insertId;
}

export async function getCohort(database: Queryable, cohortNumber: number): Promise<CohortRow> {
  const [cohort] = await database.select().from(cohorts).where(eq(cohorts.cohortNumber, cohortNumber));
  if (!cohort) throw new UsageError(`Cohort ${cohortNumber} does not exist. See list-cohorts.`);

  return cohort;
}

export async function listCohorts(database: Database): Promise<CohortOverview[]> {
  const isUnusedCode = and(eq(invites.cohortNumber, cohorts.cohortNumber), isNull(invites.redeemedAt));
  const rows = await database
    .select({ cohort: cohorts, unusedCodeCount: count(invites.code) })
    .from(cohorts)
    .leftJoin(invites, isUnusedCode)
    .groupBy(cohorts.cohortNumber)
    .orderBy(cohorts.cohortNumber);

  return rows.map(({ cohort, unusedCodeCount }) => ({ ...cohort, status: getCohortStatus(cohort), unusedCodeCount }));
}

export async function closeCohort(database: Database, cohortNumber: number, now: Date): Promise<void> {
  const cohort = await getCohort(database, cohortNumber);

  await database
    .update(cohorts)
    .set({ closedAt: cohort.closedAt ?? now })
    .where(eq(cohorts.cohortNumber, cohortNumber));
}

/** Returns the new codes. A cohort may have more codes than seats, because not every invitee joins. */
export async function createInvites(
  database: Queryable,
  cohortNumber: number,
  inviteCount: number,
  now: Date,
): Promise<string[]> {
  const status = getCohortStatus(await getCohort(database, cohortNumber));
  if (status !== "open") {
    throw new UsageError(`Cohort ${cohortNumber} is ${status}. Create another with create-cohort.`);
  }

  const codes = times(inviteCount, generateInviteCode);
  await database.insert(invites).values(codes.map((code) => ({ code, cohortNumber, createdAt: now })));

  return codes;
}

function generateInviteCode(): string {
  return times(INVITE_CODE_LENGTH, () => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length))).join("");
}
