import { sortBy, uniqBy } from "lodash-es";

import { isHealthProblem, isLoss, isPain, NOTABLE_WEIGHT, type Signal } from "./signal.ts";

const AGREEMENT_BONUS = 0.3;

/** A rating is the athlete's own input and a spoken topic is a prediction, so a notable rating wins a conflict. */
function reconcileWithRatings(signal: Signal, ratingSignals: Signal[]): Signal[] {
  const ratings = ratingSignals.filter(({ subject, weight }) => subject === signal.subject && weight >= NOTABLE_WEIGHT);
  if (ratings.length === 0) return [signal];

  const isConfirmed = ratings.some(({ polarity }) => polarity === signal.polarity);
  return isConfirmed ? [{ ...signal, weight: signal.weight + AGREEMENT_BONUS }] : [];
}

/** Orders signals by pain, illness, loss, then weight. Keeps one per subject, and for technique one per skill. */
export function rankSignals(spokenSignals: Signal[], ratingSignals: Signal[]): Signal[] {
  const signals = [...spokenSignals.flatMap((signal) => reconcileWithRatings(signal, ratingSignals)), ...ratingSignals];
  const orderedSignals = sortBy(signals, [
    (signal) => !isPain(signal),
    (signal) => !isHealthProblem(signal),
    (signal) => !isLoss(signal),
    ({ weight }) => -weight,
  ]);

  return uniqBy(orderedSignals, ({ subject, skill }) => (subject === "technique" ? (skill ?? subject) : subject));
}
