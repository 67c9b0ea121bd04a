import type { LucideIcon } from "lucide-react-native";
import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { colors, fonts, radii, sizes, spacing, typography } from "../../constants/theme";
import { FieldError } from "./FieldError";
import { Icon } from "./Icon";
import { Text } from "./Text";

type TextFieldProps = Omit<TextInputProps, "onFocus" | "onBlur"> & {
  label: string;
  /** Hides the visible label. Screen readers still read it. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  error?: string;
};

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textTertiary">
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}>
        {icon && <Icon icon={icon} color="textTertiary" size={18} />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    color: colors.textPrimary,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    // The frame shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, paddingVertical: spacing.md, textAlignVertical: "top" },
});
