import { sortBy } from "lodash-es";

import { RECENT_ENTRY_COUNT } from "../feedbackRules.ts";
import sentences from "../wording/learnings/sentences.json" with { type: "json" };
import { createDefaultSignals } from "./ratingSignals.ts";
import { isHealthProblem, isLoss, NOTABLE_WEIGHT, type FeedbackContext, type Signal, type Subject } from "./signal.ts";
import { countEntriesSinceUse, fillTemplate, listVariants, type TemplateValues } from "./templates.ts";
import { CIRCUMSTANCES, OBSERVATIONS, TAKEAWAYS, type Wording } from "./wording.ts";

const PREFERRED_LEARNING_LENGTH = 100;
const MIN_RECURRENCE_COUNT = 3;

/** Matches a combination such as "a strong day of tennis on a day you ate well". */
const REPEATED_DAY = /day\b.*day\b/;

/** In a recovery entry these refer to an earlier day, so its learning leaves them out. */
const EXECUTION_SUBJECTS: Subject[] = ["technique", "tactics", "pacing"];

/** Subjects that describe how the athlete performed, and so can be set against a circumstance such as sleep. */
const OUTCOME_SUBJECTS: Subject[] = [
  ...EXECUTION_SUBJECTS,
  "focus",
  "nerves",
  "confidence",
  "frustration",
  "motivation",
  "fatigue",
  "performance",
];

/** Sentence templates, and the signal and wording that fill their `{first}` and `{second}` placeholders. */
type LearningPlan = {
  templates: string[];
  first: Signal;
  second?: { signal: Signal; wording: Wording };
  values?: TemplateValues;
};

function planRecurrence(signal: Signal, { history }: FeedbackContext): LearningPlan | null {
  const entries = history.slice(0, RECENT_ENTRY_COUNT - 1);
  const pastLearnings = entries.map(({ learning }) => learning ?? "");
  const wasReported = sentences.recurrence.some((text) => countEntriesSinceUse(text, pastLearnings) < Infinity);
  const count =
    1 +
    entries.filter(({ topics }) =>
      topics.some(({ topic, polarity }) => topic === signal.subject && polarity === signal.polarity),
    ).length;
  if (signal.polarity !== "problem" || count < MIN_RECURRENCE_COUNT || wasReported) return null;

  const topicNames: Partial<Record<Subject, string>> = sentences.recurringTopics;
  const values = { topic: topicNames[signal.subject], count: String(count), total: String(entries.length + 1) };
  return { templates: sentences.recurrence, first: signal, values };
}

function planCircumstance(signals: Signal[]): LearningPlan | null {
  const outcome = signals.find(({ subject, polarity }) => OUTCOME_SUBJECTS.includes(subject) && polarity !== "neutral");
  if (outcome === undefined) return null;

  const circumstance = signals.find(
    ({ subject, polarity, evidence }) =>
      `${subject}:${polarity}` in CIRCUMSTANCES &&
      evidence !== outcome.evidence &&
      (polarity === "problem" || outcome.polarity === "strength"),
  );
  if (circumstance === undefined) return null;

  const templates = circumstance.polarity === outcome.polarity ? sentences.circumstance : sentences.adverseCircumstance;
  return { templates, first: outcome, second: { signal: circumstance, wording: CIRCUMSTANCES } };
}

function planPair(templates: string[], first?: Signal, second?: Signal): LearningPlan | null {
  if (first === undefined || second === undefined || first.evidence === second.evidence) return null;

  return { templates, first, second: { signal: second, wording: OBSERVATIONS } };
}

/** Returns the ways to describe the entry, most informative first. */
function planLearnings(signals: Signal[], context: FeedbackContext): (LearningPlan | null)[] {
  const lead = signals.find(({ polarity }) => polarity !== "neutral") ?? signals[0] ?? createDefaultSignals(context)[0];
  const [problem, secondProblem] = signals.filter(({ polarity }) => polarity === "problem");
  const [strength, secondStrength] = signals.filter(
    ({ polarity, quote, subject }) => polarity === "strength" && (quote !== undefined || subject === "performance"),
  );

  const recurrence = planRecurrence(lead, context);
  const contrast = planPair(sentences.contrast, problem, strength);
  const twoStrengths = planPair(sentences.twoStrengths, strength, secondStrength);
  const takeaway = { templates: sentences.takeaway, first: lead, second: { signal: lead, wording: TAKEAWAYS } };

  // Setting pain against a strength would read as approval of training through it.
  if (isHealthProblem(lead)) return [recurrence, takeaway];
  if (isLoss(lead)) return [contrast, takeaway];
  if (lead.subject === "result") return [twoStrengths, contrast, takeaway];

  return [
    recurrence,
    planCircumstance(signals),
    contrast,
    planPair(sentences.twoProblems, problem, secondProblem),
    twoStrengths,
    takeaway,
  ];
}

function renderPlan({ templates, first, second, values }: LearningPlan, context: FeedbackContext): string[] {
  const pastLearnings = context.history.map(({ learning }) => learning ?? "");
  const firstTexts = listVariants(OBSERVATIONS, first, context, pastLearnings);
  const secondTexts = second ? listVariants(second.wording, second.signal, context, pastLearnings) : [undefined];
  const orderedTemplates = sortBy(templates, (template) => -countEntriesSinceUse(template, pastLearnings));

  return firstTexts
    .flatMap((firstText) => secondTexts.map((secondText) => ({ ...values, first: firstText, second: secondText })))
    .flatMap((allValues) => orderedTemplates.flatMap((template) => fillTemplate(template, allValues) ?? []))
    .map((text) => text.replace(/(?<=^|\. )\p{Ll}/gu, (letter) => letter.toUpperCase()));
}

/** `signals` must be ranked. A learning states what occurred together, never that one thing caused another. */
export function chooseLearning(signals: Signal[], context: FeedbackContext): string {
  const notableSignals = signals.filter(
    ({ weight, subject }) =>
      weight >= NOTABLE_WEIGHT && !(context.type === "recovery" && EXECUTION_SUBJECTS.includes(subject)),
  );
  const candidates = planLearnings(notableSignals, context).flatMap((plan) => (plan ? renderPlan(plan, context) : []));

  const [learning] = sortBy(candidates, [
    (text) => context.history.some((entry) => entry.learning === text),
    (text) => REPEATED_DAY.test(text),
    (text) => text.length >= PREFERRED_LEARNING_LENGTH,
  ]);
  if (learning === undefined) {
    throw new Error(`no learning wording applies to subjects [${signals.map(({ subject }) => subject).join(", ")}]`);
  }

  return learning;
}
