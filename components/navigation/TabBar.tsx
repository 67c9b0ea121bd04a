import type { BottomTabBarProps } from "expo-router/js-tabs";
import ChartLine from "lucide-react-native/icons/chart-line";
import NotebookText from "lucide-react-native/icons/notebook-text";
import UserRound from "lucide-react-native/icons/user-round";
import Wind from "lucide-react-native/icons/wind";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { colors, MAX_FIXED_FONT_SCALE, spacing } from "../../constants/theme";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** iOS has no trait for the `tab` role, so VoiceOver would not announce a control. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

const TABS = [
  { routeName: "journal", label: "Journal", icon: NotebookText, selectedColor: "accent" },
  { routeName: "insights", label: "Insights", icon: ChartLine, selectedColor: "accent" },
  { routeName: "space", label: "Space", icon: Wind, selectedColor: "space" },
  { routeName: "profile", label: "Profile", icon: UserRound, selectedColor: "accent" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const selectedRouteName = state.routes[state.index]?.name;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {TABS.map(({ routeName, label, icon, selectedColor }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? selectedColor : "textTertiary";

        return (
          <Touchable
            key={routeName}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon icon={icon} color={color} size={24} />
            <Text variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", backgroundColor: colors.background, borderTopColor: colors.divider, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: spacing.sm },
});
