import { crc32 } from "node:zlib";

import { compact, escapeRegExp, memoize, sortBy } from "lodash-es";

import { RECENT_ENTRY_COUNT } from "../feedbackRules.ts";
import { containsAnyPhrase } from "../text/phrases.ts";
import type { FeedbackContext, Signal } from "./signal.ts";
import type { TemplateGroup, Wording } from "./wording.ts";

const PLACEHOLDER = /\{(\w+)\}/g;

/** Placeholders whose values come from the athlete's words. */
const SPOKEN_PLACEHOLDER = /\{(?:skill|phase|bodyPart)\}/;

/** A template that was used within this many entries ranks below every other, however specific it is. */
const TEMPLATE_COOLDOWN_ENTRY_COUNT = 14;

export type TemplateValues = Record<string, string | undefined>;

/** Returns null when a placeholder of `template` has no value in `values`. */
export function fillTemplate(template: string, values: TemplateValues): string | null {
  const text = template.replace(PLACEHOLDER, (placeholder, name: string) => values[name] ?? placeholder);

  return text.includes("{") ? null : text;
}

const getTemplatePattern = memoize(
  (template: string) =>
    new RegExp(
      template
        .split(/\{\w+\}/)
        .filter(Boolean)
        .map(escapeRegExp)
        .join(".+"),
      "i",
    ),
);

/** Returns the number of entries since `template` was last used with any values, or Infinity if it never was. */
export function countEntriesSinceUse(template: string, pastTexts: string[]): number {
  const index = pastTexts.findIndex((text) => getTemplatePattern(template).test(text));

  return index === -1 ? Infinity : index;
}

export function getTemplateGroups(wording: Wording, { subject, polarity }: Signal): TemplateGroup[] {
  return wording[`${subject}:${polarity}`] ?? [];
}

function isApplicable(group: TemplateGroup, signal: Signal, context: FeedbackContext): boolean {
  return (
    (group.entryTypes?.includes(context.type) ?? true) &&
    (group.categories?.includes(context.sport.category) ?? true) &&
    (group.readiness?.includes(context.readiness) ?? true) &&
    (group.keywords === undefined || containsAnyPhrase(signal.quote ?? "", group.keywords))
  );
}

/**
 * Returns the texts of `wording` that apply to `signal`, best first: not used lately, then closest to the athlete's
 * words, then least recently used. `pastTexts` holds the feedback of each previous entry, newest first.
 */
export function listVariants(
  wording: Wording,
  signal: Signal,
  context: FeedbackContext,
  pastTexts: string[],
): string[] {
  // The hash breaks ties differently on each date while keeping the result reproducible.
  const hashWithDate = (text: string): number => crc32(`${context.localDate} ${signal.evidence} ${text}`);

  const { modifier, competition, training } = context.sport.terms;
  const { skill, phase, bodyPart } = signal;
  const [cue] = sortBy(skill?.cues, [(text) => -countEntriesSinceUse(text, pastTexts), hashWithDate]);
  const isCueUnused = cue !== undefined && countEntriesSinceUse(cue, pastTexts) > RECENT_ENTRY_COUNT;
  const values = { sport: modifier, competition, training, skill: skill?.name, cue, phase, bodyPart };

  const groups = getTemplateGroups(wording, signal).filter((group) => isApplicable(group, signal, context));
  const variants = groups.flatMap(({ texts, keywords, readiness }) =>
    texts.flatMap((template) => {
      const text = fillTemplate(template, values);
      if (text === null) return [];

      const specificity = compact([
        keywords,
        readiness?.includes("active") === false,
        SPOKEN_PLACEHOLDER.test(template),
        isCueUnused && text.includes(cue),
      ]).length;
      return { text, specificity, entriesSinceUse: countEntriesSinceUse(template, pastTexts) };
    }),
  );

  return sortBy(variants, [
    ({ entriesSinceUse }) => -Math.min(entriesSinceUse, TEMPLATE_COOLDOWN_ENTRY_COUNT),
    ({ specificity }) => -specificity,
    ({ entriesSinceUse }) => -entriesSinceUse,
    ({ text }) => hashWithDate(text),
  ]).map(({ text }) => text);
}
