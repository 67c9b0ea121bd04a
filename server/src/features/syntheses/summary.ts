import { compact, mean, round, uniq, without } from "lodash-es";
import { getSport } from "../sports/catalogue.ts";
import { listPerformances, type DetectedDrop } from "./drops.ts";
import { countDaysBetween } from "./periods.ts";
import { describeStrengths } from "./strengths.ts";
import { findMostFrequent, spellNumber, writeSentence, type SummaryContext } from "./summaryContext.ts";
import { formatText } from "./text.ts";
import causeWording from "./wording/causes.json" with { type: "json" };
import wording from "./wording/summary.json" with { type: "json" };
import topicWording from "./wording/topics.json" with { type: "json" };

const MIN_STRONG_MEAN = 7.5;
const MAX_TOUGH_MEAN = 4.5;
const MIN_TOUGH_DROP_SHARE = 0.6;
const MIN_UNEVEN_DROP_SHARE = 0.25;
const MIN_UNEVEN_DROP_COUNT = 4;
const MIN_UNEVEN_DECLINE = 1;
const MIN_MAIN_SPORT_SHARE = 0.7;
const MIN_AVERAGED_ENTRY_COUNT = 3;
const MIN_TREND_CHANGE = 0.3;
const MAX_REBOUND_DAY_COUNT = 3;

function classifyTone({ entries, previousEntries, drops }: SummaryContext): keyof typeof wording.openings {
  const meanPerformance = mean(listPerformances(entries));
  const dropShare = drops.length / entries.length;
  const decline = mean(listPerformances(previousEntries)) - meanPerformance;

  if (entries.filter(({ type }) => type === "recovery").length > entries.length / 2) return "recovery";
  if (meanPerformance <= MAX_TOUGH_MEAN || dropShare >= MIN_TOUGH_DROP_SHARE) return "tough";
  if (dropShare >= MIN_UNEVEN_DROP_SHARE || drops.length >= MIN_UNEVEN_DROP_COUNT) return "uneven";
  if (drops.length > 0 && decline >= MIN_UNEVEN_DECLINE) return "uneven";
  return meanPerformance >= MIN_STRONG_MEAN ? "strong" : "steady";
}

/** Names the main sport, and the second one too when it takes a large share of the entries. */
function describeSports({ entries }: SummaryContext): string {
  const sports = entries.map(({ sportId }) => getSport(sportId).terms.modifier);
  const { value: mainSport = "", count = 0 } = findMostFrequent(sports) ?? {};
  const secondSport = findMostFrequent(without(sports, mainSport))?.value;

  return secondSport && count / sports.length < MIN_MAIN_SPORT_SHARE ? `${mainSport} and ${secondSport}` : mainSport;
}

function describeDropCount(dropCount: number): string {
  if (dropCount === 0) return wording.dropCounts.none;
  if (dropCount === 1) return wording.dropCounts.one;
  return formatText(wording.dropCounts.several, { count: spellNumber(dropCount) });
}

function listCauseLabels({ causes }: DetectedDrop): string[] {
  return uniq([
    ...causes.ratings.map(({ metric }) => causeWording.ratings[metric].label),
    ...causes.topics.map(({ topic }) => topicWording[topic].problem),
  ]);
}

/** Returns a clause when the next rated entry was soon after a performance drop and back at the period's mean. */
function describeRebound({ entries }: SummaryContext, drop: DetectedDrop): string | null {
  const nextEntry = entries.slice(entries.indexOf(drop.entry) + 1).find(({ performance }) => performance !== null);
  if (drop.metric !== "performance" || !nextEntry?.performance) return null;

  const dayCount = countDaysBetween(drop.entry.localDate, nextEntry.localDate);
  const isBackAtMean = nextEntry.performance >= Math.round(mean(listPerformances(entries)));
  if (!isBackAtMean || dayCount > MAX_REBOUND_DAY_COUNT) return null;

  return formatText(wording.rebound, { value: nextEntry.performance, delay: wording.reboundDelays[dayCount] ?? "" });
}

function describeSingleDrop(context: SummaryContext, drop: DetectedDrop): string {
  const [cause] = listCauseLabels(drop);
  const rebound = describeRebound(context, drop);

  if (cause && rebound) return writeSentence(context, wording.singleDrop.causeAndRebound, { cause, rebound });
  if (cause) return writeSentence(context, wording.singleDrop.causeOnly, { cause });
  if (rebound) return writeSentence(context, wording.singleDrop.reboundOnly, { rebound });
  return writeSentence(context, wording.singleDrop.noCause);
}

function describeDrops(context: SummaryContext): string | null {
  const { drops } = context;
  const [firstDrop] = drops;
  if (!firstDrop) return null;
  if (drops.length === 1) return describeSingleDrop(context, firstDrop);

  const commonCause = findMostFrequent(drops.flatMap(listCauseLabels));
  if (!commonCause || commonCause.count === 1) return writeSentence(context, wording.severalDrops.noCommonCause);

  const values = { cause: commonCause.value, count: spellNumber(commonCause.count) };
  if (commonCause.count < drops.length) return writeSentence(context, wording.severalDrops.some, values);
  return writeSentence(context, drops.length === 2 ? wording.severalDrops.both : wording.severalDrops.all, values);
}

function describeTrend(context: SummaryContext): string | null {
  const performances = listPerformances(context.entries);
  const previousPerformances = listPerformances(context.previousEntries);
  if (Math.min(performances.length, previousPerformances.length) < MIN_AVERAGED_ENTRY_COUNT) return null;

  const change = round(mean(performances) - mean(previousPerformances), 1);
  if (Math.abs(change) < MIN_TREND_CHANGE) return null;

  return writeSentence(context, change > 0 ? wording.trend.up : wording.trend.down, {
    mean: mean(performances).toFixed(1),
    previousMean: mean(previousPerformances).toFixed(1),
  });
}

/** Writes up to five short sentences: the period's character, its drops, its trend and what went well. */
export function writeSummary(context: SummaryContext): string {
  const opening = writeSentence(context, wording.openings[classifyTone(context)], {
    sport: describeSports(context),
    drops: describeDropCount(context.drops.length),
  });

  return compact([opening, describeDrops(context), describeTrend(context), ...describeStrengths(context)]).join(" ");
}
