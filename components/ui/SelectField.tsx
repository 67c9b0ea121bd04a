import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement, ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../../constants/theme";
import { FieldError } from "./FieldError";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type SelectFieldProps = {
  label: string;
  placeholder: string;
  valueLabel: string | undefined;
  error?: string;
} & (
  | { onPress: () => void }
  /** Is hidden behind the frame and receives its touches. */
  | { nativeControl: ReactNode }
);

/** Looks like a `TextField` and shows a value that is chosen from a list. */
export function SelectField({ label, placeholder, valueLabel, error, ...control }: SelectFieldProps): ReactElement {
  const text = valueLabel ?? placeholder;
  const frame = (
    <View aria-hidden style={[styles.frame, error !== undefined && styles.invalid]}>
      <Text color={valueLabel === undefined ? "textTertiary" : "textPrimary"} style={styles.value}>
        {text}
      </Text>
      <Icon icon={ChevronDown} color="textTertiary" />
    </View>
  );

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="textTertiary">
        {label}
      </Text>
      {"onPress" in control ? (
        <Touchable
          aria-label={`${label}: ${text}`}
          onPress={() => {
            Keyboard.dismiss();
            control.onPress();
          }}
        >
          {frame}
        </Touchable>
      ) : (
        <View style={styles.clip}>
          {control.nativeControl}
          {frame}
        </View>
      )}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  clip: { overflow: "hidden", borderRadius: radii.control },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    boxSizing: "content-box",
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1,
    pointerEvents: "none",
  },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
});
