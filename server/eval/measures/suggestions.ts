import type { AnalysisInput, PastEntry } from "../../src/features/analysis/analyser.ts";
import { createBuiltInAnalyser } from "../../src/features/analysis/builtInAnalyser.ts";
import { findRuleViolations } from "../../src/features/analysis/feedbackRules.ts";
import { ENTRY_TYPES, type EntryType, type Metrics } from "../../src/features/entries/types.ts";
import { SPORTS } from "../../src/features/sports/catalogue.ts";
import type { Sport } from "../../src/features/sports/types.ts";
import { readEntries } from "../entries.ts";
import type { DataSet, Measure } from "../measure.ts";

/** Each pair of sport and entry type takes every nth transcript of the data set, from a different offset. */
const TRANSCRIPT_STRIDE = 50;

/** Cycles through every rating, with the optional ones unset for every third `index`. */
function createMetrics(index: number): Metrics {
  const rating = (index % 5) + 1;
  const hasOptionalRatings = index % 3 !== 0;

  return {
    sleepQuality: rating,
    sleepHours: hasOptionalRatings ? rating + 4 : null,
    soreness: 6 - rating,
    nutrition: rating,
    mentalEnergy: rating,
    performance: hasOptionalRatings ? rating * 2 : null,
  };
}

function createSkillTranscripts({ terms }: Sport): string[] {
  return terms.skills.map(({ name }, index) =>
    index % 2 === 0
      ? `My ${name} fell apart in the ${terms.phases[index % terms.phases.length]}.`
      : `My ${name} felt really good.`,
  );
}

/** Analyses `transcripts` as one athlete's consecutive entries, and returns whether each result meets the rules. */
async function checkJournal(sport: Sport, type: EntryType, transcripts: string[]): Promise<boolean[]> {
  const analyser = createBuiltInAnalyser();
  const history: PastEntry[] = [];
  const results: boolean[] = [];

  for (const [index, transcript] of transcripts.entries()) {
    const entry = { localDate: "2027-01-01", metrics: createMetrics(index) };
    const input: AnalysisInput = { ...entry, sport, type, transcript, history };
    const analysis = await analyser.analyseEntry(input, new AbortController().signal);

    results.push(findRuleViolations(analysis, input).length === 0);
    history.unshift({ ...entry, ...analysis, suggestions: analysis.suggestions.map(({ text }) => text) });
  }

  return results;
}

export async function measureSuggestions(dataSet: DataSet): Promise<Measure[]> {
  const transcripts = readEntries(dataSet).map(({ transcript }) => transcript);
  const journals = SPORTS.flatMap((sport) => ENTRY_TYPES.map((type) => ({ sport, type })));

  const journalResults = await Promise.all(
    journals.map(({ sport, type }, journalIndex) =>
      checkJournal(sport, type, [
        ...createSkillTranscripts(sport),
        ...transcripts.filter((_, index) => (index + journalIndex) % TRANSCRIPT_STRIDE === 0),
        "",
      ]),
    ),
  );
  const results = journalResults.flat();
  const validCount = results.filter(Boolean).length;

  return [
    {
      name: "Every sport and entry type: 2 to 4 suggestions within the lengths, naming the sport or its terms, quotes verbatim",
      result: `${validCount} of ${results.length}`,
      target: "all",
      isMet: validCount === results.length,
    },
  ];
}
