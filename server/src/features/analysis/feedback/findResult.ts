import { escapeRegExp } from "lodash-es";

import type { SportTerms } from "../../sports/types.ts";
import type { Polarity } from "../topics.ts";

const SPEAKER = String.raw`(?:^|\b(?:i|we) )(?:just |still |finally |narrowly |eventually )?`;
const SCORE = String.raw`(?:\d+|nil|love|one|two|three|four|five|six|seven|eight|nine|ten|\w+teen|twenty|thirty)`;
const RESULT_DETAIL = String.raw`today|tonight|again|by|to|in (?:straight|the (?:final|semi\w*|quarter\w*)$|${SCORE})|on (?:points|penalties|a split)|${SCORE}[ –-](?:\w+ to )?${SCORE}`;

const PAST_OR_HYPOTHETICAL = /\b(?:if|thought|last (?:time|week|month|season|year))\b/i;

const LOSS_PHRASE = new RegExp(
  String.raw`${SPEAKER}(?:got|were|was) (?:beaten(?:$| (?:by )?${SCORE})|thrashed|eliminated|knocked out (?:in|of))|\b(?:tough|bad|close|narrow|heavy|another) (?:loss|defeat)\b(?! of)`,
  "i",
);

/** The object is restricted, because "lost my focus" and "won the first set" are not results. */
function createResultPattern(verb: string, { competition }: SportTerms): RegExp {
  const event = `(?:the|my|our|that) (?:${escapeRegExp(competition)}|match|game|fight|final$|final (?:to|by|on|in))`;

  return new RegExp(String.raw`${SPEAKER}${verb}(?:$| (?:${RESULT_DETAIL}|${event})\b)`, "i");
}

/** Returns "problem" when `clause` states that the athlete lost, "strength" when they won, and otherwise null. */
export function findResult(clause: string, terms: SportTerms): Polarity | null {
  if (PAST_OR_HYPOTHETICAL.test(clause)) return null;
  if (LOSS_PHRASE.test(clause) || createResultPattern("lost", terms).test(clause)) return "problem";

  return createResultPattern("won", terms).test(clause) ? "strength" : null;
}
