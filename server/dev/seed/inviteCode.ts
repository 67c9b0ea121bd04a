import { and, eq, isNull } from "drizzle-orm";
import type { Database } from "../../src/database/connection.ts";
import { getOnlyRow } from "../../src/database/rows.ts";
import { invites } from "../../src/database/schema/membership.ts";
import { createCohort, createInvites, listCohorts } from "../../src/features/membership/cohorts.ts";

/** Returns a code that an open cohort accepts, and creates the code and the cohort only when none exists. */
export async function getUnusedInviteCode(database: Database, now: Date): Promise<string> {
  const openCohort = (await listCohorts(database)).find(({ status }) => status === "open");
  const cohortNumber = openCohort?.cohortNumber ?? (await createCohort(database, now));

  const [invite] = await database
    .select()
    .from(invites)
    .where(and(eq(invites.cohortNumber, cohortNumber), isNull(invites.redeemedAt), isNull(invites.applicantId)))
    .limit(1);

  return invite?.code ?? getOnlyRow(await createInvites(database, cohortNumber, 1, now));
}
