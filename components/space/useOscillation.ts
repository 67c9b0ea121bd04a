import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type DerivedValue,
} from "react-native-reanimated";

/** A sine wave between 0 and 1, on the UI thread. It pauses off screen, and stays at 0.5 under reduced motion. */
export function useOscillation(periodMs: number): DerivedValue<number> {
  const isMotionReduced = useReducedMotion();
  const cycleCount = useSharedValue(0);

  useFocusEffect(
    useCallback(() => {
      if (!isMotionReduced) {
        cycleCount.set(withRepeat(withTiming(cycleCount.get() + 1, { duration: periodMs, easing: Easing.linear }), -1));
        return () => cancelAnimation(cycleCount);
      }
    }, [cycleCount, isMotionReduced, periodMs]),
  );

  return useDerivedValue(() => (1 + Math.sin(2 * Math.PI * cycleCount.get())) / 2);
}
