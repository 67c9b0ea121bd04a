import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radii, tones, type Tone } from "../../constants/theme";
import { Icon } from "./Icon";

type IconBadgeProps = { icon: LucideIcon; tone?: Tone; size?: number };

export function IconBadge({ icon, tone = "accent", size = 40 }: IconBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, tones[tone].surface, { width: size, height: size }]}>
      <Icon icon={icon} color={tones[tone].color} size={Math.round(size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center", borderRadius: radii.round, borderWidth: 1 },
});
