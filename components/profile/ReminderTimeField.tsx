import range from "lodash/range";
import Bell from "lucide-react-native/icons/bell";
import moment from "moment";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { REMINDER_CONTENT } from "../../constants/reminder";
import { Card } from "../ui/Card";
import { FieldGroup } from "../ui/FieldGroup";
import { IconBadge } from "../ui/IconBadge";
import { PickerField } from "../ui/PickerField";
import { Text } from "../ui/Text";

const MINUTES_PER_DAY = 24 * 60;
const STEP_MINUTES = 15;
const TIMES = range(0, MINUTES_PER_DAY, STEP_MINUTES).map((minutes) =>
  moment.utc(0).add(minutes, "minutes").format("HH:mm"),
);

type ReminderTimeFieldProps = { time: string; onChange: (time: string) => void };

/** The time picker above a preview of the notification. */
export function ReminderTimeField({ time, onChange }: ReminderTimeFieldProps): ReactElement {
  // The API accepts any minute, so the stored time may be missing from TIMES.
  const options = [...new Set([...TIMES, time])].sort().map((value) => ({ value, label: value }));

  return (
    <FieldGroup>
      <PickerField label="Every day at" options={options} value={time} onChange={onChange} />
      <View accessible role="img" aria-label={`Preview of the reminder: ${REMINDER_CONTENT.body}`}>
        <Card style={styles.row}>
          <IconBadge icon={Bell} />
          <View style={styles.fill}>
            <View style={styles.row}>
              <Text variant="secondaryStrong" style={styles.fill}>
                {REMINDER_CONTENT.title}
              </Text>
              <Text variant="caption" color="textTertiary">
                {time}
              </Text>
            </View>
            <Text variant="secondary" color="textSecondary">
              {REMINDER_CONTENT.body}
            </Text>
          </View>
        </Card>
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
});
