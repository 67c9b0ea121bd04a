import TrendingDown from "lucide-react-native/icons/trending-down";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Drop } from "../../api/types";
import { RATING_SCALES } from "../../constants/ratings";
import { spacing } from "../../constants/theme";
import { formatPeriodDate } from "../../utils/periods";
import { IconBadge } from "../ui/IconBadge";
import { Text } from "../ui/Text";
import { EntryLink } from "./EntryLink";

type DropRowProps = { drop: Drop };

export function DropRow({ drop }: DropRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconBadge icon={TrendingDown} tone="danger" size={36} />
      <View style={styles.body}>
        <Text variant="secondaryStrong">
          {formatPeriodDate(drop.date, "ddd D MMM")} · {RATING_SCALES[drop.metric].label.toLowerCase()}&nbsp;
          {drop.value}
        </Text>
        <Text variant="secondary" color="textSecondary" style={styles.cause}>
          {drop.cause}
        </Text>
        {drop.entryIds.map((entryId, index) => (
          <EntryLink key={entryId} entryId={entryId} showsTime={index > 0} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  body: { flex: 1 },
  cause: { marginTop: spacing.xs },
});
