import { selectionAsync } from "expo-haptics";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_SLEEP_HOURS } from "../../constants/limits";
import { sizes } from "../../constants/theme";
import { IconBadge } from "../ui/IconBadge";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { ClearButton } from "./ClearButton";

const STEP_HOURS = 0.5;
const FIRST_VALUE_HOURS = 7;

type SleepHoursStepperProps = { value: number | null; onChange: (value: number | null) => void };

export function SleepHoursStepper({ value, onChange }: SleepHoursStepperProps): ReactElement {
  function stepValue(changeHours: number): void {
    void selectionAsync();
    onChange(value === null ? FIRST_VALUE_HOURS : value + changeHours);
  }

  return (
    <View style={styles.row}>
      <Text variant="heading" style={styles.label}>
        Hours slept
      </Text>
      <View style={styles.row}>
        <Touchable aria-label="Fewer hours" disabled={value === 0} onPress={() => stepValue(-STEP_HOURS)}>
          <IconBadge icon={Minus} size={sizes.touchTarget} />
        </Touchable>
        <Text
          aria-live="polite"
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
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  label: { flexGrow: 1 },
  value: { minWidth: sizes.control },
});
