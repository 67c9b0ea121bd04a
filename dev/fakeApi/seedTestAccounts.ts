import { randomUUID } from "expo-crypto";
import type { Membership } from "../../api/types";
import { REQUIRED_ACTIVE_DAYS } from "../../constants/limits";
import { addDays, getToday } from "../../utils/dates";
import type { TestAccount } from "../identity/TestAccountChooser";
import type { FakeApi } from "./FakeApi";
import { FakeUser } from "./FakeUser";
import { createMemberAccount, createMembership } from "./fixtures";

type MemberSeed = TestAccount & { activeDayCount: number; joinedDaysAgo: number; status: Membership["foundingStatus"] };

/** The fake API creates an account for an unknown id at sign-in. */
const APPLICANT: TestAccount = { id: "applicant", name: "Applicant", description: "Has not applied or joined yet" };

const MEMBER_SEEDS: MemberSeed[] = [
  {
    id: "new-member",
    name: "New member",
    description: "An empty journal",
    activeDayCount: 0,
    joinedDaysAgo: 0,
    status: "in_progress",
  },
  {
    id: "18-days",
    name: "18 active days",
    description: "Inside the founding window",
    activeDayCount: 18,
    joinedDaysAgo: 18,
    status: "in_progress",
  },
  {
    id: "29-days",
    name: "29 active days",
    description: "The next entry unlocks the Space",
    activeDayCount: 29,
    joinedDaysAgo: 35,
    status: "in_progress",
  },
  {
    id: "space-unlocked",
    name: "Space unlocked",
    description: "Lifetime access earned",
    activeDayCount: 32,
    joinedDaysAgo: 40,
    status: "earned",
  },
  {
    id: "lapsed",
    name: "Lapsed",
    description: "The founding window has ended",
    activeDayCount: 12,
    joinedDaysAgo: 50,
    status: "lapsed",
  },
];

function addAnalysedEntry(user: FakeUser, date: string): void {
  const { id } = user.createEntry(randomUUID(), {
    type: "training",
    sportId: "tennis",
    recordedAt: `${date}T18:00:00+00:00`,
    durationSec: 45,
    sleepQuality: 3,
    soreness: 2,
    nutrition: 4,
    mentalEnergy: 4,
    performance: 7,
  });
  user.updateEntry(id, { status: "uploaded", audioRemotePath: `${id}.m4a` });
  user.advanceAnalysis(id);
  user.advanceAnalysis(id);
}

function createMember({ id, activeDayCount, joinedDaysAgo, status }: MemberSeed): FakeUser {
  const windowStart = addDays(getToday(), -joinedDaysAgo);
  const user = new FakeUser({
    ...createMemberAccount(id),
    membership: {
      ...createMembership(id),
      windowStart,
      windowEnd: addDays(windowStart, 44),
      foundingStatus: status,
      lifetimeAccess: status === "earned",
    },
    progress: {
      activeDayCount,
      foundingDayCount: activeDayCount,
      spaceUnlocked: activeDayCount >= REQUIRED_ACTIVE_DAYS,
    },
  });

  for (let dayIndex = 0; dayIndex < activeDayCount; dayIndex += 1) {
    addAnalysedEntry(user, addDays(windowStart, dayIndex));
  }
  return user;
}

/** Adds the test accounts to `fakeApi` and returns them for the chooser. */
export function seedTestAccounts(fakeApi: FakeApi): TestAccount[] {
  MEMBER_SEEDS.forEach((seed) => fakeApi.users.set(seed.id, createMember(seed)));
  return [APPLICANT, ...MEMBER_SEEDS];
}
