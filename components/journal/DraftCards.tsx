import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useJournalState } from "../../context/MemberContext";
import { formatDateHeading, formatDuration, getLocalDate } from "../../utils/dates";
import { getSport } from "../../utils/sports";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";

type DraftCardsProps = { today: string };

export function DraftCards({ today }: DraftCardsProps): ReactElement {
  const drafts = useJournalState((state) => state.drafts);

  return (
    <View>
      {drafts.map(({ id, sportId, recordedAt, durationSec }) => (
        <Card key={id} style={styles.card}>
          <SectionLabel color="accent">Unfinished entry</SectionLabel>
          <View>
            <Text variant="transcript">Your recording is safe. It only needs your ratings.</Text>
            <Text variant="secondary" color="textSecondary">
              {getSport(sportId).name} · {formatDateHeading(getLocalDate(recordedAt), today)} ·{" "}
              {formatDuration(durationSec)}
            </Text>
          </View>
          <Button
            label="Finish entry"
            onPress={() => router.navigate({ pathname: "/record", params: { draftId: id } })}
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
});
