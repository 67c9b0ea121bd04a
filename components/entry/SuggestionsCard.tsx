import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Insight } from "../../api/types";
import { spacing } from "../../constants/theme";
import { Card } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";

type SuggestionsCardProps = { insight: Insight };

export function SuggestionsCard({ insight }: SuggestionsCardProps): ReactElement {
  return (
    <Card>
      <SectionLabel>Try next</SectionLabel>
      {insight.suggestions.map((suggestion, index) => (
        <Fragment key={suggestion}>
          {index > 0 && <Divider />}
          <View accessible testID="suggestion" style={styles.suggestion}>
            <Text>{suggestion}</Text>
            <Text variant="secondary" color="textTertiary">
              {insight.suggestionEvidence[index]}
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  suggestion: { gap: spacing.xs },
});
