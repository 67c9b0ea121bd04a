import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { Easing, useAnimatedProps, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { colors, type ColorName } from "../../constants/theme";

const STROKE_WIDTH = 4;
const TRANSITION_DURATION_MS = 1_000;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type ProgressRingProps = {
  size: number;
  /** 0 to 1, drawn clockwise from the top. */
  progress: number;
  color?: ColorName;
  children: ReactNode;
};

export function ProgressRing({ size, progress, color = "accent", children }: ProgressRingProps): ReactElement {
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: "none", strokeWidth: STROKE_WIDTH };

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(circumference * (1 - progress), {
      duration: TRANSITION_DURATION_MS,
      easing: Easing.linear,
    }),
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.divider} />
          <AnimatedCircle
            {...circle}
            animatedProps={arcProps}
            stroke={colors[color]}
            strokeDasharray={circumference}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
  ring: { transform: [{ rotate: "-90deg" }] },
});
