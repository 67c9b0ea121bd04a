import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native";
import { colors, typography, type ColorName, type TextVariant } from "../../constants/theme";

const MAX_FONT_SCALE = 2;
/** Above this size, a single word can be wider than a small phone. */
const MAX_FONT_SIZE = 48;

type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorName; align?: TextStyle["textAlign"] };

export function Text({ variant = "body", color = "textPrimary", align, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / typography[variant].fontSize)}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
