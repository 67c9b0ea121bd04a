import { useId, type ReactElement } from "react";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";
import { colors } from "../../constants/theme";

const STOP_OFFSETS = [0, 0.2, 0.4, 0.6, 0.8, 1];

type RadialGlowProps = { size: number; opacity: number };

export function RadialGlow({ size, opacity }: RadialGlowProps): ReactElement {
  const gradientId = useId();

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={gradientId} cx={50} cy={50} r={50} gradientUnits="userSpaceOnUse">
          {STOP_OFFSETS.map((offset) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={colors.space}
              stopOpacity={opacity * (1 - offset ** 2) ** 3}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
