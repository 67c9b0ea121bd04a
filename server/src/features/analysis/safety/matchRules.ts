import { mapValues } from "lodash-es";
import type { Token } from "../text/tokens.ts";
import cues from "./data/cues.json" with { type: "json" };
import phrases from "./data/phrases.json" with { type: "json" };
import { compilePhrases, findPatternRanges } from "../text/phrasePatterns.ts";
import { overlapsAny, type TextRange } from "../text/ranges.ts";
import type { MedicalCues, SafetySignals } from "./signals.ts";

const SELF_HARM_PATTERNS = mapValues(phrases.selfHarm, (list) => compilePhrases(list, phrases.terms));
const MEDICAL_PATTERNS = mapValues(phrases.medical, (list) => compilePhrases(list, phrases.terms));
const CUE_PATTERNS = mapValues(cues, (list) => compilePhrases(list, phrases.terms));
const SENTENCE_END_PATTERN = /[.!?\n]/;

/** An exception that spans two sentences is a coincidence ("I passed out. On the bus home…"), so it is ignored. */
function applyExceptions(ranges: TextRange[], exceptions: TextRange[], transcript: string): TextRange[] {
  const validExceptions = exceptions.filter(
    ({ start, end }) => !SENTENCE_END_PATTERN.test(transcript.slice(start, end)),
  );
  return ranges.filter((range) => !overlapsAny(range, validExceptions));
}

function matchSelfHarmRules(transcript: string, words: Token[]): Pick<SafetySignals, "selfHarm" | "borderline"> {
  const { explicit, ambiguous, warnings, idioms, mentions } = mapValues(SELF_HARM_PATTERNS, (patterns) =>
    findPatternRanges(words, patterns),
  );
  const statements = [...explicit, ...applyExceptions(ambiguous, idioms, transcript)];

  return {
    selfHarm: applyExceptions(statements, mentions, transcript),
    borderline: applyExceptions([...warnings, ...mentions], idioms, transcript),
  };
}

function matchMedicalRules(transcript: string, words: Token[]): Omit<SafetySignals, "selfHarm" | "borderline"> {
  const { exceptions, ...matches } = mapValues(MEDICAL_PATTERNS, (patterns) => findPatternRanges(words, patterns));
  const { statements, chestSoreness, chestExercises, headImpacts, headSymptoms } = mapValues(matches, (ranges) =>
    applyExceptions(ranges, exceptions, transcript),
  );

  return {
    medical: chestExercises.length > 0 ? statements : [...statements, ...chestSoreness],
    headImpacts,
    headSymptoms,
  };
}

/** Applies data/phrases.json to `words`, the normalised words of `transcript`. */
export function matchRules(transcript: string, words: Token[]): SafetySignals {
  return { ...matchSelfHarmRules(transcript, words), ...matchMedicalRules(transcript, words) };
}

/** Applies data/cues.json to `words`, the normalised words of `transcript`. */
export function matchMedicalCues(transcript: string, words: Token[]): MedicalCues {
  const matches = mapValues(CUE_PATTERNS, (patterns) => findPatternRanges(words, patterns));
  const exceptions = findPatternRanges(words, MEDICAL_PATTERNS.exceptions);
  const harmlessPhrases = [...exceptions, ...matches.redFlagExceptions];
  const struckHeadParts = matches.headParts.filter((range) => overlapsAny(range, matches.headContacts));

  return {
    harmlessPhrases,
    redFlags: applyExceptions(matches.redFlags, harmlessPhrases, transcript),
    collisions: applyExceptions(matches.collisions, [...exceptions, ...matches.collisionExceptions], transcript),
    headParts: applyExceptions(struckHeadParts, [...exceptions, ...matches.headPartExceptions], transcript),
    headSymptoms: applyExceptions(matches.headSymptoms, [...exceptions, ...matches.headSymptomExceptions], transcript),
  };
}
