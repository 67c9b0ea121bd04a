import { max, sum, without } from "lodash-es";
import { isHealthTopic, type Polarity, STANCES, type Topic } from "../topics.ts";
import { isSpeaker } from "./otherPeople.ts";
import { getClauseScore, type ScoredClause } from "./scoreClauses.ts";

/** Log-odds per unit of each cue, chosen on the development entries. */
const CUE_WEIGHTS = {
  secondMention: 2,
  oppositePolarity: -1.5,
  fragment: -0.6,
  entryLength: -1.2,
  denialInClause: -2,
  denialElsewhere: -5,
  otherPerson: -1.8,
  followsOtherPerson: -1,
  dismissal: -2,
  indirect: -1.2,
  rebutted: -1.1,
  indirectAndRebutted: -4,
};

const MAX_CLAUSE_SCORE = 0.99;
const MAX_FRAGMENT_WORD_COUNT = 2;
const SHORT_ENTRY_CLAUSE_COUNT = 6;
const DISMISSAL_CLAUSE_DISTANCE = 3;

type Candidate = { topic: Topic; polarity: Polarity; clause: ScoredClause };

function getMaxScore(clauses: ScoredClause[], getScore: (clause: ScoredClause) => number | undefined): number {
  return max(clauses.map(getScore)) ?? 0;
}

/** Returns the probability of "topic:stance", or of `topic` in any stance when a scope rule decided `stance`. */
function getStanceProbability(clause: ScoredClause, topic: Topic, stance: "denied" | "other_person"): number {
  const ruledStance = clause.scope === "dismissed" ? "denied" : clause.scope;
  const stances = ruledStance === stance ? STANCES : [stance];

  return sum(stances.map((name) => clause.probabilities.get(`${topic}:${name}`) ?? 0));
}

/** Every further clause is a chance of a false match, so a long entry needs a higher score or a second mention. */
function computeSupport({ topic, polarity, clause }: Candidate, clauses: ScoredClause[]): number {
  const otherClauses = without(clauses, clause);
  const oppositePolarity = polarity === "problem" ? "strength" : "problem";

  return sum([
    CUE_WEIGHTS.secondMention * getMaxScore(otherClauses, (other) => getClauseScore(other, topic, polarity)),
    CUE_WEIGHTS.oppositePolarity * getMaxScore(clauses, (other) => getClauseScore(other, topic, oppositePolarity)),
    CUE_WEIGHTS.fragment * Number(clause.words.length <= MAX_FRAGMENT_WORD_COUNT),
    CUE_WEIGHTS.entryLength * Math.log(Math.max(1, clauses.length / SHORT_ENTRY_CLAUSE_COUNT)),
  ]);
}

/** Returns the log-odds, at most 0, that follow from signs that a problem is denied or is somebody else's. */
function computeDoubt({ topic, clause }: Candidate, clauses: ScoredClause[]): number {
  // "No pain in the knee" does not deny "my shoulder hurts".
  const denyingClauses = topic === "pain" && clause.statedHealthTopic === topic ? [] : without(clauses, clause);
  const index = clauses.indexOf(clause);
  const followsOtherPerson = clauses[index - 1]?.scope === "other_person" && !clause.words.some(isSpeaker);
  const nextClauses = isHealthTopic(topic) ? [] : clauses.slice(index + 1, index + 1 + DISMISSAL_CLAUSE_DISTANCE);

  return sum([
    CUE_WEIGHTS.denialInClause * (clause.probabilities.get(`${topic}:denied`) ?? 0),
    CUE_WEIGHTS.denialElsewhere * getMaxScore(denyingClauses, (other) => getStanceProbability(other, topic, "denied")),
    CUE_WEIGHTS.otherPerson *
      getMaxScore(denyingClauses, (other) => getStanceProbability(other, topic, "other_person")),
    CUE_WEIGHTS.followsOtherPerson * Number(followsOtherPerson),
    CUE_WEIGHTS.dismissal * getMaxScore(nextClauses, ({ probabilities }) => probabilities.get("none:denied")),
    CUE_WEIGHTS.indirect * Number(clause.isIndirect),
    CUE_WEIGHTS.rebutted * Number(clause.isRebutted),
    CUE_WEIGHTS.indirectAndRebutted * Number(clause.isIndirect && clause.isRebutted),
  ]);
}

/** Returns the score of `candidate` from 0 to 1: that of its clause, adjusted by all `clauses` of the entry. */
export function scoreMention(candidate: Candidate, clauses: ScoredClause[]): number {
  const { topic, polarity, clause } = candidate;
  const clauseScore = Math.min(getClauseScore(clause, topic, polarity), MAX_CLAUSE_SCORE);
  const doubt = polarity === "problem" ? computeDoubt(candidate, clauses) : 0;
  const odds = (clauseScore / (1 - clauseScore)) * Math.exp(computeSupport(candidate, clauses) + doubt);

  return odds / (1 + odds);
}
