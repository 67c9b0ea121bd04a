import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { colors, radii } from "../../constants/theme";
import { useOscillation } from "./useOscillation";

const BASE_PERIOD_MS = 7_000;
/** Each bar has its own period, so that they never move in step. */
const PERIOD_STEP_MS = 1_300;
const OPACITY_STEP = 0.11;

type ReflectionBarProps = { index: number; width: number; gap: number };

export function ReflectionBar({ index, width, gap }: ReflectionBarProps): ReactElement {
  const oscillation = useOscillation(BASE_PERIOD_MS + index * PERIOD_STEP_MS);
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(oscillation.get(), [0, 1], [-4, 4]) },
      { scaleX: interpolate(oscillation.get(), [0, 1], [0.88, 1.12]) },
    ],
  }));

  return (
    <Animated.View style={[styles.bar, { width, marginTop: gap, opacity: 0.7 - index * OPACITY_STEP }, motionStyle]} />
  );
}

const styles = StyleSheet.create({
  bar: { height: 2, backgroundColor: colors.space, borderRadius: radii.round },
});
