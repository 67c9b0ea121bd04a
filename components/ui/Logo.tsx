import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { colors } from "../../constants/theme";

const BAR_HEIGHTS = [36, 64, 48, 30, 18, 9];
const BAR_WIDTH = 9;
const BAR_PITCH = 15.4;
const WIDTH = 86;
const HEIGHT = 64;

export function Logo(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={height}
            x={index * BAR_PITCH}
            y={(HEIGHT - height) / 2}
            width={BAR_WIDTH}
            height={height}
            rx={BAR_WIDTH / 2}
            fill={colors.accent}
            opacity={Math.min(1, 1.12 - index * 0.12)}
          />
        ))}
      </Svg>
    </View>
  );
}
