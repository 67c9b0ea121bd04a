import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { WELLBEING_RATINGS } from "../../constants/ratings";
import { spacing } from "../../constants/theme";
import type { LocalEntry } from "../../types/journal";
import { getAverage } from "../../utils/periodStatistics";
import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";
import { WellbeingRow } from "./WellbeingRow";

type WellbeingCardProps = { dayCount: number; entries: LocalEntry[]; previousEntries: LocalEntry[] };

export function WellbeingCard({ dayCount, entries, previousEntries }: WellbeingCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <CardHeader
        title="Wellbeing"
        note={previousEntries.length > 0 ? `Against the ${dayCount} days before` : "Nothing earlier to compare"}
      />
      {WELLBEING_RATINGS.map((rating) => {
        const average = getAverage(entries, rating);
        const previousAverage = getAverage(previousEntries, rating);

        return (
          average !== null && (
            <WellbeingRow key={rating} rating={rating} average={average} previousAverage={previousAverage} />
          )
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingBottom: spacing.gutter },
});
