import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { RadialGlow } from "./RadialGlow";
import { useOscillation } from "./useOscillation";

const PULSE_PERIOD_MS = 20_000;

export function SpaceBackdrop(): ReactElement {
  const { height } = useWindowDimensions();
  const oscillation = useOscillation(PULSE_PERIOD_MS);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: interpolate(oscillation.get(), [0, 1], [0.6, 1]) }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Animated.View style={pulseStyle}>
        <RadialGlow size={height} opacity={0.14} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: "center", justifyContent: "center", overflow: "hidden", pointerEvents: "none" },
});
