import type { Command } from "commander";
import { closeCohort, createCohort, createInvites, listCohorts } from "../features/membership/cohorts.ts";
import { COHORT_SIZE } from "../features/membership/rules.ts";
import { UsageError } from "../process.ts";
import {
  createCohortOption,
  parsePositiveInteger,
  type ActionRunner,
  type CommandContext,
  type CommandOutput,
} from "./command.ts";
import { formatTable } from "./output.ts";

const MAX_INVITE_COUNT = 1000;

type InviteOptions = { cohort: number; count: number };

export function registerCohortCommands(program: Command, runAction: ActionRunner): void {
  program
    .command("create-cohort")
    .description(`create the next cohort, with ${COHORT_SIZE} seats`)
    .action(() => runAction(runCreateCohort));

  program
    .command("close-cohort")
    .description("refuse a cohort's unused codes from now on; its members keep their access")
    .addOption(createCohortOption().makeOptionMandatory())
    .action(({ cohort }: { cohort: number }) => runAction((context) => runCloseCohort(context, cohort)));

  program
    .command("list-cohorts")
    .description("list the cohorts with their seats and unused codes")
    .action(() => runAction(runListCohorts));

  program
    .command("create-invites")
    .description("print new single-use invite codes")
    .addOption(createCohortOption().makeOptionMandatory())
    .option("--count <number>", `number of codes, up to ${MAX_INVITE_COUNT}`, parsePositiveInteger, 1)
    .action((options: InviteOptions) => runAction((context) => runCreateInvites(context, options)));
}

async function runCreateCohort({ database, now }: CommandContext): Promise<CommandOutput> {
  const cohortNumber = await createCohort(database, now);

  return { json: { cohortNumber }, text: `Created cohort ${cohortNumber}.` };
}

async function runCloseCohort({ database, now }: CommandContext, cohortNumber: number): Promise<CommandOutput> {
  await closeCohort(database, cohortNumber, now);

  return { json: { cohortNumber, status: "closed" }, text: `Cohort ${cohortNumber} is closed.` };
}

async function runListCohorts({ database }: CommandContext): Promise<CommandOutput> {
  const cohorts = await listCohorts(database);
  const text = formatTable(
    cohorts,
    [
      { heading: "Cohort", getValue: (cohort) => cohort.cohortNumber },
      { heading: "Status", getValue: (cohort) => cohort.status },
      { heading: "Seats taken", getValue: (cohort) => `${cohort.redeemedCount} of ${COHORT_SIZE}` },
      { heading: "Unused codes", getValue: (cohort) => cohort.unusedCodeCount },
    ],
    "No cohorts yet. Create one with create-cohort.",
  );

  return { json: cohorts, text };
}

async function runCreateInvites(
  { database, now }: CommandContext,
  { cohort, count }: InviteOptions,
): Promise<CommandOutput> {
  if (count > MAX_INVITE_COUNT) throw new UsageError(`--count ${count} exceeds the limit of ${MAX_INVITE_COUNT}.`);

  const codes = await createInvites(database, cohort, count, now);

  return { json: codes.map((code) => ({ code })), text: [`Invite codes for cohort ${cohort}:`, ...codes].join("\n") };
}
