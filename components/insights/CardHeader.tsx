import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";

type CardHeaderProps = { title: string; note?: string };

export function CardHeader({ title, note }: CardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <SectionLabel>{title}</SectionLabel>
      {note !== undefined && (
        <Text variant="caption" color="textTertiary">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: spacing.md },
});
