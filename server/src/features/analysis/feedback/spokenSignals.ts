import { uniqBy } from "lodash-es";

import type { SportTerms } from "../../sports/types.ts";
import type { AnalysisInput } from "../analyser.ts";
import { splitClauses } from "../classifier/clauses.ts";
import { extractQuote } from "../classifier/quotes.ts";
import { formatQuoteEvidence } from "../evidence.ts";
import type { HealthTopic, ScoredMention } from "../topics.ts";
import { findResult } from "./findResult.ts";
import { findBodyPart, findPhase, findSkill } from "./namedTerms.ts";
import type { Signal } from "./signal.ts";
import { getSkillPolarity } from "./skillPolarity.ts";

const TOPIC_WEIGHT = 1;
const RESULT_WEIGHT = 1.8;
const SKILL_WEIGHTS = { problem: 1.5, strength: 1.2, neutral: 0.4 };
const NAMED_SKILL_BONUS = 0.5;
const WITHHELD_EVIDENCE = { pain: "You mentioned pain", illness: "You mentioned feeling unwell" };

type SignalSource = Pick<Signal, "subject" | "polarity" | "weight"> & { clause: string };

function createSpokenSignal({ subject, polarity, weight, clause }: SignalSource, terms: SportTerms): Signal {
  const quote = extractQuote(clause);
  const skill = findSkill(quote, terms);

  return {
    subject,
    polarity,
    weight: skill ? weight + NAMED_SKILL_BONUS : weight,
    evidence: formatQuoteEvidence(quote),
    quote,
    skill,
    phase: findPhase(quote, terms),
    bodyPart: findBodyPart(quote),
  };
}

/** Returns every skill that the athlete evaluated, and at most one that they only mentioned. */
function findSkillSources(clauses: string[], terms: SportTerms): SignalSource[] {
  const sources = clauses
    .filter((clause) => findSkill(clause, terms))
    .map((clause): SignalSource => {
      const polarity = getSkillPolarity(clause);
      return { subject: "technique", polarity, weight: SKILL_WEIGHTS[polarity], clause };
    });

  return uniqBy(sources, ({ polarity, clause }) => (polarity === "neutral" ? polarity : clause));
}

/** Keeps the last stated result, which in a tournament is the one that ended the day. */
function findResultSources(clauses: string[], terms: SportTerms): SignalSource[] {
  return clauses
    .flatMap((clause): SignalSource[] => {
      const polarity = findResult(extractQuote(clause), terms);
      return polarity ? [{ subject: "result", polarity, weight: RESULT_WEIGHT, clause }] : [];
    })
    .slice(-1);
}

/** Its weight is below that of any quoted topic, so a quote of the same problem is preferred. */
function createWithheldSignal(topic: HealthTopic): Signal {
  return { subject: topic, polarity: "problem", weight: TOPIC_WEIGHT, evidence: WITHHELD_EVIDENCE[topic] };
}

export function collectSpokenSignals(
  mentions: ScoredMention[],
  { transcript, type, withheld, sport: { terms } }: AnalysisInput,
): Signal[] {
  const clauses = splitClauses(transcript).map(({ text }) => text);
  // The classifier reports technique once per transcript, whereas `findSkillSources` reports it for each skill.
  const otherMentions = mentions.filter(({ topic, quote }) => topic !== "technique" || !findSkill(quote, terms));
  const sources = [
    ...otherMentions.map(({ topic, polarity, quote, score }) => ({
      subject: topic,
      polarity,
      weight: TOPIC_WEIGHT + score,
      clause: quote,
    })),
    ...findSkillSources(clauses, terms),
    ...(type === "competition" ? findResultSources(clauses, terms) : []),
  ];

  return [
    ...sources.map((source) => createSpokenSignal(source, terms)).filter(({ quote }) => quote !== ""),
    ...(withheld?.healthTopics ?? []).map(createWithheldSignal),
  ];
}
