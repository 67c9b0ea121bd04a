import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { spacing, type Tone } from "../../constants/theme";
import { Notice } from "./Notice";

const TOAST_DURATION_MS = 4_500;

type ToastContent = { title: string; message?: string; tone?: Tone };

const TOAST_CONFIG: ToastConfig = {
  notice: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && (
      <View style={styles.toast}>
        <Notice {...props} />
      </View>
    ),
};

export function showToast(content: ToastContent): void {
  Toast.show({ props: content });
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Toast type="notice" config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} visibilityTime={TOAST_DURATION_MS} />
  );
}

const styles = StyleSheet.create({
  toast: { alignSelf: "stretch", paddingHorizontal: spacing.gutter },
});
