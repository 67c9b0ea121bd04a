import { and, eq, isNull, type SQL } from "drizzle-orm";
import type { Mail, Mailer } from "../../adapters/mailer/mailer.ts";
import type { Database, Transaction } from "../../database/connection.ts";
import { getOnlyRow } from "../../database/rows.ts";
import { users, type UserRow } from "../../database/schema/accounts.ts";
import { applications, invites, type ApplicationRow } from "../../database/schema/membership.ts";
import { describeCause, UsageError } from "../../process.ts";
import { lockUser } from "../accounts/userLock.ts";
import { createInvites } from "../membership/cohorts.ts";
import { findMembership } from "../membership/memberships.ts";
import type { ApplicationStatus } from "./types.ts";

export type Applicant = ApplicationRow & Pick<UserRow, "email" | "displayName">;

export function listApplicants(database: Database, status?: ApplicationStatus): Promise<Applicant[]> {
  return selectApplicants(database, status && eq(applications.status, status));
}

/** `reference` is an email address or an application id. */
export async function getApplicant(database: Database, reference: string): Promise<Applicant> {
  const value = reference.trim().toLowerCase();
  const applicants = await selectApplicants(database, eq(value.includes("@") ? users.email : applications.id, value));

  const [applicant] = applicants;
  if (!applicant) throw new UsageError(`No application matches "${reference}". See list-applications.`);
  if (applicants.length > 1) {
    throw new UsageError(
      `Several applications match "${reference}". Use an id: ${applicants.map(({ id }) => id).join(", ")}`,
    );
  }

  return applicant;
}

/** Mails and returns a new code, which replaces the applicant's earlier one. If the mail fails, nothing changes. */
export function inviteApplicant(
  { database, mailer }: { database: Database; mailer: Mailer },
  applicant: Applicant,
  cohortNumber: number,
  now: Date,
): Promise<string> {
  return database.transaction(async (transaction) => {
    await recordDecision(transaction, applicant, "invited");

    const code = getOnlyRow(await createInvites(transaction, cohortNumber, 1, now));
    await transaction.update(invites).set({ applicantId: applicant.userId }).where(eq(invites.code, code));

    try {
      if (applicant.email) await mailer.sendMail(buildInviteMail(applicant.email, code));
    } catch (cause) {
      throw new UsageError(`The invite was not sent (${describeCause(cause)}). Nothing changed. Check SMTP_URL.`);
    }

    return code;
  });
}

export function rejectApplicant(database: Database, applicant: Applicant): Promise<void> {
  return database.transaction((transaction) => recordDecision(transaction, applicant, "rejected"));
}

/** Sets the application's status and withdraws the unused code that an earlier decision issued. */
async function recordDecision(
  transaction: Transaction,
  { userId }: Applicant,
  status: ApplicationStatus,
): Promise<void> {
  await lockUser(transaction, userId);
  const membership = await findMembership(transaction, userId);
  if (membership) throw new UsageError(`This applicant is already a member of cohort ${membership.cohortNumber}.`);

  await transaction.update(applications).set({ status }).where(eq(applications.userId, userId));
  await transaction.delete(invites).where(and(eq(invites.applicantId, userId), isNull(invites.redeemedAt)));
}

async function selectApplicants(database: Database, condition: SQL | undefined): Promise<Applicant[]> {
  const rows = await database
    .select({ application: applications, email: users.email, displayName: users.displayName })
    .from(applications)
    .innerJoin(users, eq(users.id, applications.userId))
    .where(condition)
    .orderBy(applications.submittedAt);

  return rows.map(({ application, ...user }) => ({ ...application, ...user }));
}

/** Contains no text that the applicant wrote. */
function buildInviteMail(to: string, code: string): Mail {
  const paragraphs = [
    "There's a place for you in the Warmdown beta. Your invite code is:",
    code,
    "Open Warmdown and enter it to join your cohort. The code works once, while the cohort has a free seat.",
  ];

  return { to, subject: "Your Warmdown invite", text: paragraphs.join("\n\n") };
}
