import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, MAX_FIXED_FONT_SCALE, radii, spacing, tones } from "../../constants/theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SEGMENT_INSET = 3;

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;

        return (
          <Touchable key={option.value} role="radio" aria-checked={isSelected} onPress={() => onChange(option.value)}>
            <View style={[styles.segment, isSelected && tones.accent.surface]}>
              <Text
                variant="secondaryStrong"
                color={isSelected ? "accent" : "textSecondary"}
                maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    margin: SEGMENT_INSET,
    paddingHorizontal: spacing.sm,
    borderColor: colors.card,
    borderRadius: radii.control - SEGMENT_INSET,
    borderWidth: 1,
  },
});
