import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_FIXED_FONT_SCALE, spacing } from "../../constants/theme";
import { IconBadge } from "../ui/IconBadge";
import { Text } from "../ui/Text";
import { useIsCompactHeight } from "../ui/useIsCompactHeight";
import { EXERCISES } from "./exercises";
import { Fade } from "./Fade";
import { MoonIllustration } from "./MoonIllustration";
import { SpaceCard } from "./SpaceCard";

export function UnlockedSpace(): ReactElement {
  const isCompact = useIsCompactHeight();

  return (
    <Fade style={styles.content}>
      <View style={styles.illustration}>
        <MoonIllustration diameter={isCompact ? 48 : 96} elevation={1} />
      </View>
      {EXERCISES.map(({ route, title, description, icon }) => (
        <SpaceCard
          key={route}
          onPress={() => router.navigate(route)}
          style={[styles.tile, isCompact && styles.compactTile]}
        >
          <IconBadge icon={icon} tone="space" size={isCompact ? 40 : 52} />
          <View style={styles.text}>
            <Text variant="learning" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {title}
            </Text>
            <Text variant={isCompact ? "caption" : "secondary"} color="textSecondary">
              {description}
            </Text>
          </View>
        </SpaceCard>
      ))}
    </Fade>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  illustration: { flexGrow: 1, justifyContent: "center" },
  tile: { flexDirection: "row", alignItems: "center", gap: spacing.lg, padding: spacing.gutter },
  compactTile: { gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
