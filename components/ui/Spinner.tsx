import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { colors, type ColorName } from "../../constants/theme";

type SpinnerProps = { color?: ColorName };

/** Decorative: the text beside it says what is in progress. */
export function Spinner({ color = "accent" }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-hidden color={colors[color]} />;
}
