import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_MOTIVATION_LENGTH } from "../../constants/limits";
import { spacing } from "../../constants/theme";
import type { Field } from "../../types/form";
import { FormTextField } from "../ui/FormTextField";
import { Text } from "../ui/Text";

type MotivationFieldProps = { field: Field };

/** Has no `maxLength`, which would cut pasted text without a message. */
export function MotivationField({ field }: MotivationFieldProps): ReactElement {
  const characterCount = field.value.trim().length;

  return (
    <View style={styles.field}>
      <FormTextField
        multiline
        field={field}
        label="Why you want in"
        placeholder="What are you working towards this season?"
      />
      <Text variant="caption" color={characterCount > MAX_MOTIVATION_LENGTH ? "danger" : "textTertiary"} align="right">
        {characterCount} of {MAX_MOTIVATION_LENGTH} characters
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
