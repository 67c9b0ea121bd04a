import { Easing, ReduceMotion, withTiming } from "react-native-reanimated";

export const FADE_DURATION_MS = 900;

/** Runs under reduced motion too, where Reanimated would jump to the end. Callers then apply it to opacity alone. */
export function easeToValue(value: number, durationMs: number): number {
  return withTiming(value, {
    duration: durationMs,
    easing: Easing.inOut(Easing.sin),
    reduceMotion: ReduceMotion.Never,
  });
}
