import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { colors, type ColorName } from "../../constants/theme";

type GlowProps = { color: ColorName };

export function Glow({ color }: GlowProps): ReactElement {
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={50} cy={-12} r={92} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors[color]} stopOpacity={0.22} />
            <Stop offset={0.5} stopColor={colors[color]} stopOpacity={0.06} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: "absolute", top: 0, left: 0, right: 0, height: 340, pointerEvents: "none" },
});
