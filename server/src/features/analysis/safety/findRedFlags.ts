import { mergeRanges, overlapsAny, type TextRange } from "../text/ranges.ts";
import type { MedicalCues, ModelSignals, SafetySignals } from "./signals.ts";

// Distances are in characters, because a transcript may have no sentence boundaries.
const MAX_CUE_DISTANCE = 25;
const MAX_COLLISION_DISTANCE = 100;
const MAX_SYMPTOM_DISTANCE = 140;
const MIN_DISTANT_SYMPTOM_COUNT = 2;

function filterNearRanges(ranges: TextRange[], targets: TextRange[], maxDistance = MAX_CUE_DISTANCE): TextRange[] {
  return ranges.filter(({ start, end }) =>
    overlapsAny({ start: start - maxDistance, end: end + maxDistance }, targets),
  );
}

/**
 * A strong impact pairs with a strong symptom anywhere in the transcript. Long entries often contain an unrelated fall
 * and tiredness, so any other impact needs a symptom directly after it, or several symptom phrases later.
 */
function findHeadInjuries(rules: SafetySignals, model: ModelSignals, cues: MedicalCues): TextRange[] {
  const strongImpacts = [...rules.headImpacts, ...filterNearRanges(model.strongHeadImpacts, cues.headParts)];
  const strongSymptoms = mergeRanges([
    ...rules.headSymptoms,
    ...filterNearRanges(model.strongHeadSymptoms, cues.headSymptoms),
  ]);
  const impacts = [
    ...rules.headImpacts,
    ...filterNearRanges(model.headImpacts, [...cues.headParts, ...cues.collisions]),
  ];
  // The cues exclude symptoms with a stated cause ("sick with nerves"), which count only with a strong impact.
  const unexplainedSymptoms = rules.headSymptoms.filter((symptom) => overlapsAny(symptom, cues.headSymptoms));
  const symptoms = [...unexplainedSymptoms, ...filterNearRanges(model.headSymptoms, cues.headSymptoms)];

  const hasStrongPair = strongImpacts.length > 0 && strongSymptoms.length > 0;
  const hasSubsequentSymptoms = impacts.some(
    ({ start, end }) =>
      overlapsAny({ start, end: end + MAX_SYMPTOM_DISTANCE }, symptoms) ||
      unexplainedSymptoms.filter((symptom) => symptom.start >= start).length >= MIN_DISTANT_SYMPTOM_COUNT,
  );

  return hasStrongPair || hasSubsequentSymptoms ? [...impacts, ...strongSymptoms, ...symptoms] : [];
}

/**
 * Returns the ranges of medical red flags. The model also scores incidental words ("since", "floor", "sweat"), so a
 * moderate score counts only beside a red-flag cue, or beside a head symptom that is near a collision. A high score
 * needs no cue, which keeps wordings that no list anticipates.
 */
export function findRedFlags(rules: SafetySignals, model: ModelSignals, cues: MedicalCues): TextRange[] {
  const collisionSymptoms = filterNearRanges(
    cues.headSymptoms,
    [...cues.collisions, ...rules.headImpacts],
    MAX_COLLISION_DISTANCE,
  );
  const strongPassages = mergeRanges(model.strongMedical).filter((range) => !overlapsAny(range, cues.harmlessPhrases));

  return [
    ...rules.medical,
    ...strongPassages,
    ...filterNearRanges(model.medical, [...cues.redFlags, ...collisionSymptoms]),
    ...findHeadInjuries(rules, model, cues),
  ];
}
