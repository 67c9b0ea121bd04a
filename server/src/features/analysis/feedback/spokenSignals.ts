import type { SportTerms } from "../../sports/types.ts";
import type { AnalysisInput } from "../analyser.ts";
import { splitClauses } from "../classifier/clauses.ts";
import { findTopics } from "../classifier/findTopics.ts";
import { formatQuoteEvidence } from "../evidence.ts";
import { findResult } from "./findResult.ts";
import type { ScoredMention } from "./healthMentions.ts";
import { findBodyPart, findPhase, findSkill } from "./namedTerms.ts";
import { trimQuote } from "./quotes.ts";
import type { Signal } from "./signal.ts";

const TOPIC_WEIGHT = 1;
const RESULT_WEIGHT = 1.2;
const NEUTRAL_SKILL_WEIGHT = 0.5;
const NAMED_SKILL_BONUS = 0.5;

type SignalSource = Pick<Signal, "subject" | "polarity" | "weight"> & { clause: string };

function createSpokenSignal({ subject, polarity, weight, clause }: SignalSource, terms: SportTerms): Signal {
  const quote = trimQuote(clause);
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

/** The classifier reports technique once per transcript, so each clause that names a skill is classified alone. */
function findSkillSources(clauses: string[], terms: SportTerms): SignalSource[] {
  return clauses
    .filter((clause) => findSkill(clause, terms))
    .map((clause) => {
      const mention = findTopics(clause).find(({ topic }) => topic === "technique");
      const weight = mention ? TOPIC_WEIGHT : NEUTRAL_SKILL_WEIGHT;
      return { subject: "technique", polarity: mention?.polarity ?? "neutral", weight, clause };
    });
}

/** Keeps the last stated result, which in a tournament is the one that ended the day. */
function findResultSources(clauses: string[], terms: SportTerms): SignalSource[] {
  return clauses
    .flatMap((clause): SignalSource[] => {
      const polarity = findResult(trimQuote(clause), terms);
      return polarity ? [{ subject: "result", polarity, weight: RESULT_WEIGHT, clause }] : [];
    })
    .slice(-1);
}

export function collectSpokenSignals(
  mentions: ScoredMention[],
  { transcript, type, sport: { terms } }: AnalysisInput,
): Signal[] {
  const clauses = splitClauses(transcript).map(({ text }) => text);
  const sources = [
    ...mentions.map(({ topic, polarity, quote, score }) => ({
      subject: topic,
      polarity,
      weight: TOPIC_WEIGHT + score,
      clause: quote,
    })),
    ...findSkillSources(clauses, terms),
    ...(type === "competition" ? findResultSources(clauses, terms) : []),
  ];

  return sources.map((source) => createSpokenSignal(source, terms));
}
