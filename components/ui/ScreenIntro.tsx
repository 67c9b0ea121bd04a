import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { Text } from "./Text";

type ScreenIntroProps = { title: string; message: string };

export function ScreenIntro({ title, message }: ScreenIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="prompt">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.lg },
});
