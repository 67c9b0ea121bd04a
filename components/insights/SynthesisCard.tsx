import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { Fragment, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Synthesis } from "../../api/types";
import { spacing } from "../../constants/theme";
import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";
import { Divider } from "../ui/Divider";
import { Text } from "../ui/Text";
import { TextButton } from "../ui/TextButton";
import { DropRow } from "./DropRow";

const COLLAPSED_DROP_COUNT = 3;

type SynthesisCardProps = { title: string; note?: string; synthesis: Synthesis };

export function SynthesisCard({ title, note, synthesis }: SynthesisCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const dropsNewestFirst = [...synthesis.drops].reverse();
  const visibleDrops = isExpanded ? dropsNewestFirst : dropsNewestFirst.slice(0, COLLAPSED_DROP_COUNT);

  return (
    <Card>
      <CardHeader title={title} note={note} />
      <Text variant="summary">{synthesis.summary}</Text>
      {visibleDrops.length > 0 && (
        <View style={styles.drops}>
          {visibleDrops.map((drop) => (
            <Fragment key={drop.entryIds[0]}>
              <Divider />
              <DropRow drop={drop} />
            </Fragment>
          ))}
          {synthesis.drops.length > COLLAPSED_DROP_COUNT && (
            <>
              <Divider />
              <TextButton
                label={isExpanded ? "Show fewer drops" : `Show all ${synthesis.drops.length} drops`}
                color="textSecondary"
                trailingIcon={isExpanded ? ChevronUp : ChevronDown}
                onPress={() => setIsExpanded(!isExpanded)}
              />
            </>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The last button's touch target supplies the card's bottom padding.
  drops: { marginBottom: -spacing.lg },
});
