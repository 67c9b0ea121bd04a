import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { MAX_MOTIVATION_LENGTH } from "../../constants/limits";
import { spacing } from "../../constants/theme";
import { FormTextField } from "../ui/FormTextField";
import { Text } from "../ui/Text";

/** Has no `maxLength`, which would cut pasted text without a message. */
export function MotivationField(): ReactElement {
  const characterCount = useWatch<{ motivation: string }, "motivation">({ name: "motivation" }).trim().length;

  return (
    <View style={styles.field}>
      <FormTextField
        multiline
        name="motivation"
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
