import { compact, maxBy, mean, meanBy, sortBy, uniq } from "lodash-es";
import { parseDate } from "../../clock.ts";
import { findSkill } from "../analysis/feedback/namedTerms.ts";
import { getSport } from "../sports/catalogue.ts";
import { listPerformances } from "./drops.ts";
import { findMostFrequent, spellNumber, writeSentence, type SummaryContext } from "./summaryContext.ts";
import { formatText } from "./text.ts";
import type { SourceEntry } from "./types.ts";
import wording from "./wording/summary.json" with { type: "json" };
import topicWording from "./wording/topics.json" with { type: "json" };

const MIN_BEST_PERFORMANCE = 6;
const MIN_GOOD_RATING_MEAN = 3.5;
const ENTRY_TYPE_PRIORITIES = { competition: 3, training: 2, recovery: 1 };
const POSITIVE_RATINGS = ["sleepQuality", "mentalEnergy", "nutrition"] as const;

/** Names the best-rated entry in the sport's terms. A tie goes to the higher priority, then to the latest entry. */
function describeBestEntry(context: SummaryContext): string | null {
  const performances = listPerformances(context.entries);
  const bestPerformance = Math.max(...performances);
  const bestEntries = context.entries.filter(({ performance }) => performance === bestPerformance);
  const entry = sortBy(bestEntries, ({ type }) => ENTRY_TYPE_PRIORITIES[type]).at(-1);
  if (!entry || bestPerformance < MIN_BEST_PERFORMANCE || bestPerformance === mean(performances)) return null;

  const date = parseDate(entry.localDate);
  const occasion = formatText(wording.occasions[context.period], {
    activity: entry.type === "recovery" ? wording.recoveryActivity : getSport(entry.sportId).terms[entry.type],
    weekday: date.toFormat("cccc"),
    date: date.toFormat("d MMMM"),
  });
  const variants = bestEntries.length === 1 ? wording.bestEntry.single : wording.bestEntry.tied;

  return writeSentence(context, variants, { occasion, value: bestPerformance });
}

/** Labels come from the sports catalogue and the wording files, so a synthesis never repeats the athlete's words. */
function listStrengthLabels({ topics, sportId }: SourceEntry): string[] {
  const strengths = (topics ?? []).filter(({ polarity }) => polarity === "strength");

  return uniq(
    strengths.map(({ topic, quote }) => {
      const skill = topic === "technique" ? findSkill(quote, getSport(sportId).terms) : undefined;
      return skill ? formatText(wording.skill, { skill: skill.name }) : topicWording[topic].strength;
    }),
  );
}

function describeSpokenStrength(context: SummaryContext): string | null {
  const strength = findMostFrequent(context.entries.flatMap(listStrengthLabels));
  if (!strength) return null;

  const variants = strength.count === 1 ? wording.spokenStrength.once : wording.spokenStrength.repeated;
  return writeSentence(context, variants, { strength: strength.value, count: spellNumber(strength.count) });
}

function describeBestRating(context: SummaryContext): string | null {
  const ratings = POSITIVE_RATINGS.map((metric) => ({ metric, mean: meanBy(context.entries, metric) }));
  const bestRating = maxBy(ratings, "mean");
  if (!bestRating || bestRating.mean < MIN_GOOD_RATING_MEAN) return null;

  const values = { rating: wording.ratingNames[bestRating.metric], mean: bestRating.mean.toFixed(1) };
  return writeSentence(context, wording.bestRating, values);
}

/** Returns one or two sentences on what went well. Where nothing did, that is having kept the journal. */
export function describeStrengths(context: SummaryContext): string[] {
  const sentences = compact([describeBestEntry(context), describeSpokenStrength(context)]);
  if (sentences.length > 0) return sentences;

  const entryCount = spellNumber(context.entries.length);
  return [describeBestRating(context) ?? writeSentence(context, wording.keptJournal, { count: entryCount })];
}
