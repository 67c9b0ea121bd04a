import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing, type ColorName } from "../../constants/theme";
import { Glow } from "./Glow";

type ScreenProps = {
  children: ReactNode;
  header?: ReactNode;
  /** Stays within reach of the thumb, above the keyboard. */
  footer?: ReactNode;
  glowColor?: ColorName;
  /** Drawn behind the content, across the safe areas. */
  backdrop?: ReactNode;
  /** False when `children` bring their own list. */
  isScrollable?: boolean;
  /** True on tab screens, where the tab bar covers the bottom safe area. */
  hasTabBar?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
};

export function Screen({
  children,
  header,
  footer,
  glowColor = "accent",
  backdrop,
  isScrollable = true,
  hasTabBar = false,
  contentStyle,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom }]}>
      <Glow color={glowColor} />
      {backdrop}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, contentStyle]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.footer}
            contentContainerStyle={styles.footerContent}
          >
            {footer}
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  // With large text, a footer can be taller than a small phone.
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: "50%" },
  footerContent: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
