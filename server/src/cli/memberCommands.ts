import type { Command } from "commander";
import { getCohort } from "../features/membership/cohorts.ts";
import { listMembers } from "../features/membership/memberships.ts";
import { createCohortOption, type ActionRunner, type CommandContext, type CommandOutput } from "./command.ts";
import { formatTable } from "./output.ts";

export function registerMemberCommands(program: Command, runAction: ActionRunner): void {
  program
    .command("list-members")
    .description("list the members with their founding progress")
    .addOption(createCohortOption())
    .action(({ cohort }: { cohort?: number }) => runAction((context) => runListMembers(context, cohort)));
}

async function runListMembers({ database, now }: CommandContext, cohortNumber?: number): Promise<CommandOutput> {
  const cohort = cohortNumber === undefined ? undefined : await getCohort(database, cohortNumber);
  const members = await listMembers(database, now, cohort?.cohortNumber);

  const text = formatTable(
    members,
    [
      { heading: "Cohort", getValue: (member) => member.cohortNumber },
      { heading: "Email", getValue: (member) => member.email },
      { heading: "Name", getValue: (member) => member.displayName, maxWidth: 20 },
      { heading: "Sport", getValue: (member) => member.primarySport },
      { heading: "Active days", getValue: (member) => member.activeDayCount },
      { heading: "Founding no.", getValue: (member) => member.foundingNumber },
      { heading: "Founding status", getValue: (member) => member.foundingStatus },
      { heading: "Days in window", getValue: (member) => member.foundingDayCount },
      { heading: "Window end", getValue: (member) => member.windowEnd },
    ],
    "No members found.",
  );

  return { json: members, text };
}
