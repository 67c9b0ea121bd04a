import { selectionAsync } from "expo-haptics";
import BedDouble from "lucide-react-native/icons/bed-double";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_SLEEP_HOURS } from "../../constants/limits";
import { sizes, spacing } from "../../constants/theme";
import { Icon } from "../ui/Icon";
import { IconBadge } from "../ui/IconBadge";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { useAnnouncement } from "../ui/useAnnouncement";
import { ClearButton } from "./ClearButton";

const STEP_HOURS = 0.5;
const FIRST_VALUE_HOURS = 7;

type SleepHoursStepperProps = { value: number | null; onChange: (value: number | null) => void };

export function SleepHoursStepper({ value, onChange }: SleepHoursStepperProps): ReactElement {
  useAnnouncement(value === null ? undefined : `${value} hours slept`);

  function stepValue(changeHours: number): void {
    void selectionAsync();
    onChange(value === null ? FIRST_VALUE_HOURS : value + changeHours);
  }

  return (
    <View style={styles.field}>
      <Icon icon={BedDouble} size={18} />
      <Text variant="heading" style={styles.label}>
        Hours slept
      </Text>
      <View style={styles.controls}>
        <Touchable aria-label="Fewer hours" disabled={value === 0} onPress={() => stepValue(-STEP_HOURS)}>
          <IconBadge icon={Minus} size={sizes.touchTarget} />
        </Touchable>
        <Text
          variant="heading"
          color={value === null ? "textTertiary" : "textPrimary"}
          align="center"
          style={styles.value}
        >
          {value ?? "–"}
        </Text>
        <Touchable aria-label="More hours" disabled={value === MAX_SLEEP_HOURS} onPress={() => stepValue(STEP_HOURS)}>
          <IconBadge icon={Plus} size={sizes.touchTarget} />
        </Touchable>
        <ClearButton fieldName="Hours slept" isDisabled={value === null} onPress={() => onChange(null)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end", gap: spacing.sm },
  controls: { flexDirection: "row", alignItems: "center" },
  label: { flexGrow: 1 },
  value: { minWidth: sizes.touchTarget },
});
