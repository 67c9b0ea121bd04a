import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { colors, type ColorName } from "../../constants/theme";

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number };

/** Decorative: the control or text beside it carries the label for screen readers. */
export function Icon({ icon: Glyph, color = "textSecondary", size = 20 }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.75} />
    </View>
  );
}
