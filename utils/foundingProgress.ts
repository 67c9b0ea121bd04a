import type { Account, Membership } from "../api/types";
import { FOUNDING_SEAT_COUNT, REQUIRED_ACTIVE_DAYS } from "../constants/limits";
import { countActiveDays } from "./activeDays";
import { countDaysBetween, formatDate } from "./dates";
import { formatCount } from "./formatCount";

type DatedEntry = { localDate: string };
type FoundingWindow = { start: string; end: string };
type FoundingInput = { membership: Membership; progress: Account["progress"]; entries: DatedEntry[]; today: string };
type FoundingProgress = { status: Membership["foundingStatus"]; dayCount: number; headline: string; message: string };

const NO_SEAT_PROGRESS: FoundingProgress = {
  status: "none",
  dayCount: 0,
  headline: "Beta member",
  message: `The ${FOUNDING_SEAT_COUNT} founding places were taken before you joined. You have all of Warmdown throughout the beta.`,
};

const EARNED_PROGRESS: FoundingProgress = {
  status: "earned",
  dayCount: REQUIRED_ACTIVE_DAYS,
  headline: "Lifetime access earned",
  message: `You logged ${REQUIRED_ACTIVE_DAYS} active days inside your window. Warmdown is yours, free for life.`,
};

/** Adds the days that exist only on the phone to the server's count, because an entry counts once it is saved. */
function countFoundingDays({ progress, entries }: FoundingInput, { start, end }: FoundingWindow): number {
  const unsyncedDayCount = countActiveDays(entries) - progress.activeDayCount;
  const windowDayCount = countActiveDays(entries.filter(({ localDate }) => localDate >= start && localDate <= end));
  const localDayCount = Math.min(progress.foundingDayCount + unsyncedDayCount, windowDayCount, REQUIRED_ACTIVE_DAYS);

  return Math.max(progress.foundingDayCount, localDayCount);
}

function describeRemainingDays({ entries, today }: FoundingInput, windowEnd: string, dayCount: number): string {
  const missingDayCount = REQUIRED_ACTIVE_DAYS - dayCount;
  const isTodayLogged = entries.some((entry) => entry.localDate === today);
  const availableDayCount = countDaysBetween(today, windowEnd) + (isTodayLogged ? 0 : 1);
  const endDate = formatDate(windowEnd, today, "D MMMM");

  if (missingDayCount <= 0) {
    return "Get online to confirm your lifetime access. An entry counts if it uploads within 7 days.";
  }
  if (today > windowEnd) {
    return `Your window closed on ${endDate}. Your journal and your beta access carry on as before.`;
  }
  if (missingDayCount > availableDayCount) {
    return `Too few days remain to reach ${REQUIRED_ACTIVE_DAYS} by ${endDate}. Your beta access carries on, and every day still counts towards the Space.`;
  }
  if (today === windowEnd) {
    return "Log an entry today for lifetime access. A rest or rehab day counts too, as a recovery entry.";
  }
  return `Log ${formatCount(missingDayCount, "more day", "more days")} by ${endDate} for lifetime access. Rest and rehab days count too, as recovery entries.`;
}

export function getFoundingProgress(input: FoundingInput): FoundingProgress {
  const { foundingStatus, windowStart, windowEnd } = input.membership;
  if (windowStart === null || windowEnd === null) {
    return NO_SEAT_PROGRESS;
  }
  if (foundingStatus === "earned") {
    return EARNED_PROGRESS;
  }

  const dayCount = countFoundingDays(input, { start: windowStart, end: windowEnd });
  const countText = `${dayCount} of ${REQUIRED_ACTIVE_DAYS} active days`;
  const message = describeRemainingDays(input, windowEnd, dayCount);

  if (dayCount === REQUIRED_ACTIVE_DAYS) {
    return { status: "in_progress", dayCount, headline: `${countText} · waiting to upload`, message };
  }

  // The date decides, because the stored status is stale when the window ends while the phone is offline.
  const daysLeft = countDaysBetween(input.today, windowEnd);
  if (daysLeft < 0) {
    return { status: "lapsed", dayCount, headline: `${countText} · window lapsed`, message };
  }

  const timeText = daysLeft === 0 ? "last day of window" : `${formatCount(daysLeft, "day", "days")} left in window`;
  return { status: "in_progress", dayCount, headline: `${countText} · ${timeText}`, message };
}
