import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Drop } from "../../api/types";
import { PERIODS } from "../../constants/insights";
import { spacing, typography } from "../../constants/theme";
import { formatPeriodDate } from "../../utils/periods";
import type { PeriodDay } from "../../utils/periodStatistics";
import { Text } from "../ui/Text";
import { getDayOffset, getDaySpacing } from "./chartGeometry";

const LABEL_WIDTH = 48;

type DateAxisProps = { days: PeriodDay[]; drops: Drop[]; width: number };

/** Labels every day of a week. A month gets one label a week, or a fortnight on a narrow plot, counted back from today. */
export function DateAxis({ days, drops, width }: DateAxisProps): ReactElement {
  const isWeek = days.length === PERIODS.week.dayCount;
  const weekWidth = PERIODS.week.dayCount * getDaySpacing(width, days.length);
  const labelIntervalDays = PERIODS.week.dayCount * Math.ceil(LABEL_WIDTH / weekWidth);

  return (
    <View aria-hidden style={styles.axis}>
      {days.map(({ date }, index) => {
        const isLabelled = isWeek || (days.length - 1 - index) % labelIntervalDays === 0;
        const isMarked = isWeek && drops.some((drop) => drop.date === date);

        return (
          isLabelled && (
            <Text
              key={date}
              variant="caption"
              color={isMarked ? "danger" : "textTertiary"}
              align="center"
              allowFontScaling={false}
              style={[styles.label, { left: getDayOffset(width, days.length, index) - LABEL_WIDTH / 2 }]}
            >
              {formatPeriodDate(date, isWeek ? "ddd" : "D MMM")}
            </Text>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: typography.caption.lineHeight, marginTop: spacing.md },
  label: { position: "absolute", width: LABEL_WIDTH },
});
