import { Picker } from "@react-native-picker/picker";
import { useState, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import { colors, fonts } from "../../constants/theme";
import { Button } from "./Button";
import { SelectField } from "./SelectField";
import { Sheet } from "./Sheet";

const PLACEHOLDER_OPTION = { value: "", label: "Choose one" };

type PickerFieldProps = {
  label: string;
  options: { value: string; label: string }[];
  /** Empty until the athlete chooses. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
};

/** The platform's picker behind the app's own field: a wheel in a sheet on iOS, and a dialog on Android. */
export function PickerField({ label, options, value, onChange, error }: PickerFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label;
  const fieldProps = { label, valueLabel, error, placeholder: PLACEHOLDER_OPTION.label };
  const pickerProps = {
    accessibilityLabel: label,
    selectedValue: value,
    onValueChange: (nextValue: string) => onChange(nextValue),
  };

  // A native picker always has a selection, so the placeholder is an item until there is a value.
  const items = (valueLabel === undefined ? [PLACEHOLDER_OPTION, ...options] : options).map((option) => (
    <Picker.Item key={option.value} {...option} />
  ));

  if (Platform.OS !== "ios") {
    return (
      <SelectField
        {...fieldProps}
        nativeControl={
          <Picker {...pickerProps} prompt={label} style={styles.dialogPicker}>
            {items}
          </Picker>
        }
      />
    );
  }

  return (
    <>
      <SelectField {...fieldProps} onPress={() => setIsSheetOpen(true)} />
      <Sheet title={label} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <Picker {...pickerProps} itemStyle={styles.wheelItem}>
          {items}
        </Picker>
        <Button label="Done" onPress={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  dialogPicker: {
    position: "absolute",
    width: "100%",
    height: "100%",
    color: colors.textPrimary,
    backgroundColor: colors.card,
  },
  wheelItem: { color: colors.textPrimary, fontFamily: fonts.regular },
});
