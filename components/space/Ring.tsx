import { useId, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle, useReducedMotion, type SharedValue } from "react-native-reanimated";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";
import { colors } from "../../constants/theme";

type RingProps = { expansion: SharedValue<number>; minScale: number; maxScale: number; intensity: number };

/** Grows and brightens with `expansion`. Under reduced motion it only brightens. */
export function Ring({ expansion, minScale, maxScale, intensity }: RingProps): ReactElement {
  const gradientId = useId();
  const isMotionReduced = useReducedMotion();

  const expansionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(expansion.get(), [0, 1], [isMotionReduced ? 0.3 : 0.7, 1]),
    transform: [{ scale: isMotionReduced ? maxScale : interpolate(expansion.get(), [0, 1], [minScale, maxScale]) }],
  }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, expansionStyle]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={gradientId} cx={50} cy={50} r={50} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.space} stopOpacity={0.02 * intensity} />
            <Stop offset={0.7} stopColor={colors.space} stopOpacity={0.1 * intensity} />
            <Stop offset={1} stopColor={colors.space} stopOpacity={0.34 * intensity} />
          </RadialGradient>
        </Defs>
        <Circle
          cx={50}
          cy={50}
          r={49.5}
          fill={`url(#${gradientId})`}
          stroke={colors.space}
          strokeOpacity={intensity}
          strokeWidth={0.35}
        />
      </Svg>
    </Animated.View>
  );
}
