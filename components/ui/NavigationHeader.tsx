import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_FIXED_FONT_SCALE, sizes, spacing } from "../../constants/theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const EXIT_BUTTONS = { back: { icon: ChevronLeft, label: "Back" }, close: { icon: X, label: "Close" } };

/** A screen opened by a deep link has no history, so it falls back to the start route. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}

type NavigationHeaderProps = {
  title?: string;
  exit?: "back" | "close" | "none";
  onExit?: () => void;
  action?: ReactNode;
};

export function NavigationHeader({
  title,
  exit = "back",
  onExit = navigateBack,
  action,
}: NavigationHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{exit !== "none" && <IconButton {...EXIT_BUTTONS[exit]} onPress={onExit} />}</View>
      <View style={styles.title}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  side: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  title: { flex: 1 },
});
