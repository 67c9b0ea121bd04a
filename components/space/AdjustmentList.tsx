import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ADJUSTMENTS } from "../../constants/spaceContent";
import { spacing } from "../../constants/theme";
import { Text } from "../ui/Text";
import { Fade } from "./Fade";
import { SpaceCard } from "./SpaceCard";

type AdjustmentListProps = { onChoose: (adjustment: string) => void };

export function AdjustmentList({ onChoose }: AdjustmentListProps): ReactElement {
  return (
    <Fade style={styles.list}>
      <View style={styles.intro}>
        <Text role="heading" variant="prompt" align="center">
          One small thing
        </Text>
        <Text color="textSecondary" align="center">
          Choose what to carry into next time.
        </Text>
      </View>
      {ADJUSTMENTS.map((adjustment) => (
        <SpaceCard key={adjustment} onPress={() => onChoose(adjustment)}>
          <Text variant="transcript" align="center">
            {adjustment}
          </Text>
        </SpaceCard>
      ))}
    </Fade>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md },
  intro: { flexGrow: 1, justifyContent: "center", gap: spacing.sm, paddingVertical: spacing.lg },
});
