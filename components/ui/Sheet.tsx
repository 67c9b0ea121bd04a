import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, MAX_FIXED_FONT_SCALE, radii, spacing } from "../../constants/theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type SheetProps = {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
  /** False when `children` bring their own list; the sheet then takes the full height. */
  isScrollable?: boolean;
};

/** iOS cannot present a modal while another is closing, so a flow with several steps changes the content of one sheet. */
export function Sheet({ title, isOpen, onClose, children, isScrollable = true }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Modal
      aria-label={title}
      visible={isOpen}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top + spacing.xl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, !isScrollable && styles.fill, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="learning" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} style={styles.fill}>
              {title}
            </Text>
            <IconButton icon={X} label="Dismiss" color="textSecondary" onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
