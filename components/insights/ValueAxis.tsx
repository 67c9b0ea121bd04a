import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { typography, type ColorName } from "../../constants/theme";
import { Text } from "../ui/Text";
import { PLOT_HEIGHT } from "./chartGeometry";

export const VALUE_AXIS_WIDTH = 18;

const LABEL_HEIGHT = typography.caption.lineHeight;

type ValueAxisProps = {
  /** From the top of the plot to its bottom, evenly spaced. */
  values: number[];
  color: ColorName;
  align: "left" | "right";
};

export function ValueAxis({ values, color, align }: ValueAxisProps): ReactElement {
  return (
    <View aria-hidden style={styles.axis}>
      {values.map((value) => (
        <Text key={value} variant="caption" color={color} align={align} allowFontScaling={false}>
          {value}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    justifyContent: "space-between",
    width: VALUE_AXIS_WIDTH,
    height: PLOT_HEIGHT + LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
  },
});
