import type { Account, Entry, Insight, Membership } from "../../api/types";
import { addDays, getTimezone, getToday } from "../../utils/dates";

export const FIXED_TIMESTAMP = "2027-01-01T09:00:00.000Z";

export const TRANSCRIPTION: Pick<Entry, "transcript" | "waveform"> = {
  transcript: "This is a sample transcript. I slept badly and I hurried my second serve, but my footwork felt light.",
  waveform: Array.from({ length: 40 }, (_, index) => 15 + ((index * 37) % 80)),
};

export const SUMMARY = "I hurried my second serve.";

export const INSIGHT: Omit<Insight, "entryId"> = {
  id: "00000000-0000-4000-8000-000000000001",
  kind: "suggestions",
  learning: "A hurried second serve followed a poor night.",
  suggestions: [
    "Take one slow breath before each second serve in your next match.",
    "Put your phone away early on the night before tennis.",
  ],
  suggestionEvidence: ["You said “I hurried my second serve”", "You said “I slept badly”"],
  topics: [{ topic: "sleep", polarity: "problem", quote: "I slept badly" }],
  showSupportLink: false,
  model: "fake",
  createdAt: FIXED_TIMESTAMP,
};

export function createMembership(userId: string): Membership {
  return {
    userId,
    cohortNumber: 3,
    founding: true,
    foundingNumber: 42,
    windowStart: getToday(),
    windowEnd: addDays(getToday(), 44),
    lifetimeAccess: false,
    foundingStatus: "in_progress",
  };
}

/** An account that has signed in and done nothing else. */
export function createNewAccount(userId: string): Account {
  return {
    user: {
      id: userId,
      email: `${userId}@warmdown.test`,
      displayName: null,
      primarySport: null,
      secondarySports: [],
      level: null,
      reminderTime: null,
      timezone: getTimezone(),
      onboardingCompleted: false,
      createdAt: FIXED_TIMESTAMP,
    },
    application: null,
    membership: null,
    progress: { activeDayCount: 0, spaceUnlocked: false, foundingDayCount: 0 },
  };
}

export function createMemberAccount(userId: string): Account {
  const account = createNewAccount(userId);

  return {
    ...account,
    user: {
      ...account.user,
      displayName: "Test Member",
      primarySport: "tennis",
      secondarySports: ["running", "padel"],
      level: "semi-pro",
      onboardingCompleted: true,
    },
    membership: createMembership(userId),
  };
}
