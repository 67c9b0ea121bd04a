import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Membership } from "../../api/types";
import { FOUNDING_SEAT_COUNT, REQUIRED_ACTIVE_DAYS } from "../../constants/limits";
import { colors, radii, type ColorName } from "../../constants/theme";
import { useAccount, useJournalState } from "../../context/MemberContext";
import { useToday } from "../../hooks/useToday";
import { getFoundingProgress } from "../../utils/foundingProgress";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";
import { Text } from "../ui/Text";

const STATUS_COLORS: Record<Membership["foundingStatus"], ColorName> = {
  none: "textTertiary",
  in_progress: "accent",
  earned: "success",
  lapsed: "textTertiary",
};

type FoundingCardProps = { membership: Membership };

export function FoundingCard({ membership }: FoundingCardProps): ReactElement {
  const { progress } = useAccount();
  const entries = useJournalState((state) => state.entries);
  const today = useToday();

  const { status, dayCount, headline, message } = getFoundingProgress({ membership, progress, entries, today });
  const color = STATUS_COLORS[status];

  return (
    <Card>
      <CardHeader
        title={membership.founding ? "Founding access" : "Your access"}
        color={color}
        accessory={
          membership.founding && <Badge label={`No. ${membership.foundingNumber} of ${FOUNDING_SEAT_COUNT}`} />
        }
      />
      <Text variant="secondaryStrong">{headline}</Text>
      {membership.founding && (
        <View
          accessible
          role="progressbar"
          aria-label="Active days in your window"
          aria-valuemin={0}
          aria-valuemax={REQUIRED_ACTIVE_DAYS}
          aria-valuenow={dayCount}
          style={styles.track}
        >
          <View
            style={[
              styles.bar,
              { width: `${(100 * dayCount) / REQUIRED_ACTIVE_DAYS}%`, backgroundColor: colors[color] },
            ]}
          />
        </View>
      )}
      <Text variant="secondary" color="textSecondary">
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.divider, borderRadius: radii.round },
  bar: { height: 6, borderRadius: radii.round },
});
