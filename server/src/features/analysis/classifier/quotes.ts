import { dropRightWhile } from "lodash-es";
import { MAX_CLAUSE_LENGTH } from "./clauses.ts";
import { createWordSet, tokenizeText } from "../text/tokens.ts";

const LEADING_FILLERS = `
  um, umm, uh, er, erm, ah, oh, hmm, yeah, okay, ok, and, but, so, or, because, cos, cause, although, though, whereas,
  then, also, plus, anyway, honestly, basically, actually, obviously, literally, even though, even so, you know, i mean, i guess,
  to be honest, to be fair, if im honest, on the plus side, the thing is, other than that, apart from that
`
  .split(",")
  .map((phrase) => phrase.trim().split(" "));

const TRAILING_FILLER_PATTERN = /\b(you know|i mean|to be honest|to be fair|and then)$/i;

const DANGLING_WORDS = createWordSet(`
  um umm uh er erm yeah and but so or because cos although though whereas which when if than anyway honestly basically
  actually obviously a an the my our their your i im ive we he she they
`);

function countLeadingFillerWords(words: string[]): number {
  const filler = LEADING_FILLERS.find((phrase) => phrase.every((word, index) => word === words[index]));

  return filler ? filler.length + countLeadingFillerWords(words.slice(filler.length)) : 0;
}

/** Returns the substring of `clause` without leading fillers and dangling words, which is empty if no word remains. */
export function extractQuote(clause: string): string {
  const tokens = tokenizeText(clause.replace(TRAILING_FILLER_PATTERN, ""));
  const contentTokens = tokens.slice(countLeadingFillerWords(tokens.map(({ word }) => word)));
  const start = contentTokens[0]?.start ?? 0;
  const quoteTokens = dropRightWhile(
    contentTokens,
    ({ word, end }) => end - start > MAX_CLAUSE_LENGTH || DANGLING_WORDS.has(word),
  );

  return clause.slice(start, quoteTokens.at(-1)?.end ?? start);
}
