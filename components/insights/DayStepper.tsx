import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { formatPeriodDate } from "../../utils/periods";
import type { PeriodDay } from "../../utils/periodStatistics";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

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
      <Touchable
        aria-label="Previous logged day"
        disabled={!previousDay}
        onPress={() => previousDay && onSelectDay(previousDay)}
        style={styles.button}
      >
        <Icon icon={ChevronLeft} />
      </Touchable>
      <Text
        variant={selectedDay ? "secondaryStrong" : "secondary"}
        color={selectedDay ? "textPrimary" : "textTertiary"}
        align="center"
        style={styles.label}
      >
        {selectedDay ? formatPeriodDate(selectedDay.date, "dddd D MMMM") : "Touch a day for details"}
      </Text>
      <Touchable
        aria-label="Next logged day"
        disabled={!nextDay}
        onPress={() => nextDay && onSelectDay(nextDay)}
        style={styles.button}
      >
        <Icon icon={ChevronRight} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", marginHorizontal: -spacing.md },
  button: { alignItems: "center", justifyContent: "center" },
  label: { flex: 1 },
});
