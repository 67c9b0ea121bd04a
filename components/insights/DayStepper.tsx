import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { formatPeriodDate } from "../../utils/periods";
import type { PeriodDay } from "../../utils/periodStatistics";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

type DayStepperProps = {
  loggedDays: PeriodDay[];
  selectedDay: PeriodDay | undefined;
  onSelectDay: (day: PeriodDay) => void;
};

/** Reaches every logged day with full-size buttons, since a day of the 30-day graph is narrower than a thumb. */
export function DayStepper({ loggedDays, selectedDay, onSelectDay }: DayStepperProps): ReactElement {
  const previousDay = selectedDay ? loggedDays[loggedDays.indexOf(selectedDay) - 1] : loggedDays.at(-1);
  const nextDay = selectedDay ? loggedDays[loggedDays.indexOf(selectedDay) + 1] : loggedDays.at(0);

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label="Previous logged day"
        color="textSecondary"
        size={20}
        isDisabled={!previousDay}
        onPress={() => previousDay && onSelectDay(previousDay)}
      />
      <Text
        variant={selectedDay ? "secondaryStrong" : "secondary"}
        color={selectedDay ? "textPrimary" : "textTertiary"}
        align="center"
        style={styles.label}
      >
        {selectedDay ? formatPeriodDate(selectedDay.date, "dddd D MMMM") : "Touch a day for details"}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Next logged day"
        color="textSecondary"
        size={20}
        isDisabled={!nextDay}
        onPress={() => nextDay && onSelectDay(nextDay)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", marginHorizontal: -spacing.md },
  label: { flex: 1 },
});
