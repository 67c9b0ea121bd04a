import { overlapsAny } from "../text/ranges.ts";
import { isHealthTopic, type Polarity, type Topic } from "../topics.ts";
import { type Clause, containsSentenceEnd, splitClauses } from "./clauses.ts";
import { continuesSubject, hasOtherSubject } from "./otherPeople.ts";
import { findScopeRanges } from "./scopeRanges.ts";
import { type AnnotatedWord, annotateWords } from "./topicFeatures.ts";

type Scope = "asserted" | "denied" | "dismissed" | "other_person";

export type ScopedClause = Clause & { words: AnnotatedWord[]; scope: Scope; isIndirect: boolean; isRebutted: boolean };

/** "My dad is in hospital" and "she never called for the ball" are the speaker's problems too. */
export const SHARED_TOPICS: Topic[] = ["life_stress", "communication", "tactics", "conditions"];

/** Splits `transcript` into clauses and decides by rule whether the speaker asserts each one of themselves. */
export function splitScopedClauses(transcript: string): ScopedClause[] {
  const ranges = findScopeRanges(transcript);
  const clauses: ScopedClause[] = [];

  function getScope(clause: Clause, words: AnnotatedWord[], previous?: ScopedClause): Scope {
    if (overlapsAny(clause, ranges.denied) || transcript[clause.end] === "?") return "denied";
    if (hasOtherSubject(words)) return "other_person";
    if (overlapsAny(clause, ranges.dismissed)) return "dismissed";
    if (!previous || containsSentenceEnd(transcript.slice(previous.end, clause.start))) return "asserted";

    return continuesSubject(words) ? previous.scope : "asserted";
  }

  for (const clause of splitClauses(transcript)) {
    const words = annotateWords(clause.text);
    clauses.push({
      ...clause,
      words,
      scope: getScope(clause, words, clauses.at(-1)),
      isIndirect: overlapsAny(clause, ranges.indirect),
      isRebutted: overlapsAny(clause, ranges.rebutted),
    });
  }

  return clauses;
}

/** Returns whether the scope of a clause allows it to report `topic` with `polarity`. */
export function canReportTopic({ scope }: ScopedClause, topic: Topic, polarity: Polarity): boolean {
  switch (scope) {
    case "asserted":
      return true;
    case "other_person":
      return SHARED_TOPICS.includes(topic);
    case "denied":
      return false;
    case "dismissed":
      // "My knee hurt but it didn't matter" still reports pain.
      return polarity === "strength" || isHealthTopic(topic);
  }
}
