import { Argument, Option, type Command } from "commander";
import { createSmtpMailer } from "../adapters/mailer/smtpMailer.ts";
import { getLocalDate } from "../clock.ts";
import { parseMailConfig } from "../config.ts";
import {
  getApplicant,
  inviteApplicant,
  listApplicants,
  rejectApplicant,
  type Applicant,
} from "../features/applications/review.ts";
import { APPLICATION_STATUSES, type ApplicationStatus } from "../features/applications/types.ts";
import { createCohortOption, type ActionRunner, type CommandContext, type CommandOutput } from "./command.ts";
import { formatTable, sanitizeText } from "./output.ts";

export function registerApplicationCommands(program: Command, runAction: ActionRunner): void {
  const applicantArgument = new Argument("<applicant>", "email address or application id, from list-applications");

  program
    .command("list-applications")
    .description("list the applications, oldest first")
    .addOption(new Option("--status <status>", "list only this status").choices(APPLICATION_STATUSES))
    .action(({ status }: { status?: ApplicationStatus }) =>
      runAction((context) => runListApplications(context, status)),
    );

  program
    .command("invite-applicant")
    .description("email an invite code to an applicant (needs SMTP_URL and MAIL_FROM)")
    .addArgument(applicantArgument)
    .addOption(createCohortOption().makeOptionMandatory())
    .action((reference: string, { cohort }: { cohort: number }) =>
      runAction((context) => runInviteApplicant(context, reference, cohort)),
    );

  program
    .command("reject-application")
    .description("reject an application and withdraw its code; the applicant sees it in the app, and gets no email")
    .addArgument(applicantArgument)
    .action((reference: string) => runAction((context) => runRejectApplication(context, reference)));
}

async function runListApplications({ database }: CommandContext, status?: ApplicationStatus): Promise<CommandOutput> {
  const applicants = await listApplicants(database, status);
  const text = formatTable(
    applicants,
    [
      { heading: "Applicant", getValue: getReference },
      { heading: "Name", getValue: (applicant) => applicant.displayName, maxWidth: 20 },
      { heading: "Sport", getValue: (applicant) => applicant.sport },
      { heading: "Level", getValue: (applicant) => applicant.level },
      { heading: "Status", getValue: (applicant) => applicant.status },
      { heading: "Submitted", getValue: (applicant) => getLocalDate(applicant.submittedAt, "UTC") },
      { heading: "Motivation", getValue: (applicant) => applicant.motivation, maxWidth: 40 },
    ],
    "No applications found.",
  );

  return { json: applicants, text };
}

async function runInviteApplicant(
  { database, environment, now }: CommandContext,
  reference: string,
  cohortNumber: number,
): Promise<CommandOutput> {
  const mailer = createSmtpMailer(parseMailConfig(environment));
  const applicant = await getApplicant(database, reference);
  const code = await inviteApplicant({ database, mailer }, applicant, cohortNumber, now);

  const delivery = applicant.email
    ? `It was sent to ${getReference(applicant)}.`
    : "The applicant has no email address, so pass it on yourself.";

  return {
    json: { applicationId: applicant.id, email: applicant.email, cohortNumber, code },
    text: `The invite code for cohort ${cohortNumber} is ${code}. ${delivery}`,
  };
}

async function runRejectApplication({ database }: CommandContext, reference: string): Promise<CommandOutput> {
  const applicant = await getApplicant(database, reference);
  await rejectApplicant(database, applicant);

  return {
    json: { applicationId: applicant.id, status: "rejected" },
    text: `Rejected the application of ${getReference(applicant)}.`,
  };
}

function getReference({ email, id }: Applicant): string {
  return sanitizeText(email ?? id);
}
