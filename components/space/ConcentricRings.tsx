import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { spacing } from "../../constants/theme";
import { Ring } from "./Ring";

const MAX_SIZE = 360;

const RINGS = [
  { minScale: 0.68, maxScale: 1, intensity: 0.14 },
  { minScale: 0.62, maxScale: 0.89, intensity: 0.26 },
  { minScale: 0.57, maxScale: 0.78, intensity: 0.45 },
  { minScale: 0.53, maxScale: 0.67, intensity: 0.9 },
];

type ConcentricRingsProps = {
  /** From 0, contracted, to 1, fully expanded. */
  expansion: SharedValue<number>;
  children: ReactNode;
};

export function ConcentricRings({ expansion, children }: ConcentricRingsProps): ReactElement {
  const size = Math.min(MAX_SIZE, useWindowDimensions().width - 2 * spacing.gutter);

  return (
    <View style={[styles.rings, { width: size, height: size }]}>
      {RINGS.map((ring) => (
        <Ring key={ring.maxScale} {...ring} expansion={expansion} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  rings: { alignItems: "center", alignSelf: "center", justifyContent: "center" },
});
