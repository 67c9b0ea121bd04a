import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { colors } from "../../constants/theme";
import { RadialGlow } from "./RadialGlow";
import { ReflectionBar } from "./ReflectionBar";

/** Relative to the moon's diameter. The six bars repeat the shape of the logo. */
const BAR_WIDTHS = [0.75, 1.3, 1, 0.62, 0.34, 0.12];

type MoonIllustrationProps = {
  diameter: number;
  /** From 0, where only the moon's top shows, to 1, where it is clear of the horizon. */
  elevation: number;
};

/** A moon over water. */
export function MoonIllustration({ diameter, elevation }: MoonIllustrationProps): ReactElement {
  const moonGradientId = useId();
  const horizonGradientId = useId();
  const glowSize = 3 * diameter;
  const centreHeight = diameter * (elevation - 0.3);

  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.sky, { height: 2.2 * diameter, marginTop: -0.9 * diameter }]}>
        <View style={[styles.layer, { bottom: centreHeight - glowSize / 2 }]}>
          <RadialGlow size={glowSize} opacity={0.42} />
        </View>
        <View style={[styles.layer, { bottom: centreHeight - diameter / 2 }]}>
          <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
            <Defs>
              <LinearGradient id={moonGradientId} x1={0.3} y1={0} x2={0.7} y2={1}>
                <Stop offset={0} stopColor={colors.textPrimary} />
                <Stop offset={1} stopColor={colors.space} />
              </LinearGradient>
            </Defs>
            <Circle cx={50} cy={50} r={48} fill={`url(#${moonGradientId})`} />
          </Svg>
        </View>
      </View>
      <Svg width="100%" height={1}>
        <Defs>
          <LinearGradient id={horizonGradientId}>
            <Stop offset={0} stopColor={colors.space} stopOpacity={0} />
            <Stop offset={0.5} stopColor={colors.space} stopOpacity={0.7} />
            <Stop offset={1} stopColor={colors.space} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={1} fill={`url(#${horizonGradientId})`} />
      </Svg>
      {BAR_WIDTHS.map((relativeWidth, index) => (
        <ReflectionBar key={index} index={index} width={relativeWidth * diameter} gap={diameter / 10} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: "center", alignSelf: "stretch", pointerEvents: "none" },
  sky: { alignItems: "center", alignSelf: "stretch", overflow: "hidden" },
  layer: { position: "absolute" },
});
