import { range, without } from "lodash-es";
import type { ApplicationInput } from "../../src/features/applications/schemas.ts";
import judoEntries from "./journals/judo.json" with { type: "json" };
import runningEntries from "./journals/running.json" with { type: "json" };
import swimmingEntries from "./journals/swimming.json" with { type: "json" };
import tennisEntries from "./journals/tennis.json" with { type: "json" };

export type TestMember = {
  secondarySports: string[];
  joinedDaysAgo: number;
  /** The age in days of each entry, newest first. */
  entryAges: number[];
  /** Newest first. A journal with more entries than this repeats them. */
  sampleEntries: { transcript: string }[];
};

export type TestAccount = Pick<ApplicationInput, "sport" | "level"> & {
  id: string;
  name: string;
  description: string;
  /** Null for an applicant. */
  member: TestMember | null;
};

export const TEST_ACCOUNTS: TestAccount[] = [
  {
    id: "applicant",
    name: "Test Applicant",
    description: "Has applied and is waiting for an invite",
    sport: "artistic-gymnastics",
    level: "amateur",
    member: null,
  },
  {
    id: "new-member",
    name: "Test Footballer",
    description: "Joined today, with an empty journal",
    sport: "football",
    level: "amateur",
    member: { secondarySports: ["running", "tennis"], joinedDaysAgo: 0, entryAges: [], sampleEntries: [] },
  },
  {
    id: "18-days",
    name: "Test Swimmer",
    description: "18 active days, with 27 days left in the window",
    sport: "swimming",
    level: "semi-pro",
    member: { secondarySports: ["running"], joinedDaysAgo: 17, entryAges: range(18), sampleEntries: swimmingEntries },
  },
  {
    id: "29-days",
    name: "Test Runner",
    description: "29 active days: today's entry unlocks the Space",
    sport: "running",
    level: "amateur",
    member: {
      secondarySports: ["road-cycling"],
      joinedDaysAgo: 32,
      entryAges: without(range(1, 33), 9, 17, 26),
      sampleEntries: runningEntries,
    },
  },
  {
    id: "space-unlocked",
    name: "Test Tennis Player",
    description: "44 active days, with the Space and lifetime access",
    sport: "tennis",
    level: "semi-pro",
    member: {
      secondarySports: ["padel", "running"],
      joinedDaysAgo: 49,
      entryAges: without(range(1, 50), 8, 15, 24, 33, 41),
      sampleEntries: tennisEntries,
    },
  },
  {
    id: "lapsed",
    name: "Test Judoka",
    description: "The founding window ended before 30 active days",
    sport: "judo",
    level: "recreational",
    member: {
      secondarySports: [],
      joinedDaysAgo: 60,
      entryAges: [1, 3, 5, 6, 19, 27, 40, 52, 60],
      sampleEntries: judoEntries,
    },
  },
];

export function getTestEmail({ id }: TestAccount): string {
  return `${id}@warmdown.test`;
}
