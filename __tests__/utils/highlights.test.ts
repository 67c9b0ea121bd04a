import { expect, it } from "@jest/globals";
import { splitAtQuotes } from "../../utils/highlights";

const TRANSCRIPT = "I rushed my serve (again). Sleep was short.";

it.each([
  ["a quote", ["You said “Sleep was short”"], ["Sleep was short"]],
  ["nothing for a rating", ["You slept 5 h"], []],
  ["a quote with pattern characters", ["You said “serve (again)”"], ["serve (again)"]],
  ["the longer of two nested quotes", ["You said “I rushed”", "You said “I rushed my serve”"], ["I rushed my serve"]],
])("marks %s", (_case, evidence, expectedQuotes) => {
  const quotedSegments = splitAtQuotes(TRANSCRIPT, evidence).filter((segment) => segment.isQuoted);

  expect(quotedSegments.map((segment) => segment.text)).toEqual(expectedQuotes);
});

it("keeps the whole transcript", () => {
  const segments = splitAtQuotes(TRANSCRIPT, ["You said “my serve”"]);

  expect(segments.map((segment) => segment.text).join("")).toBe(TRANSCRIPT);
});
