import Slider from "@react-native-community/slider";
import { selectionAsync } from "expo-haptics";
import clamp from "lodash/clamp";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { RatingScale } from "../../constants/ratings";
import { colors, sizes, spacing } from "../../constants/theme";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { ClearButton } from "./ClearButton";

function describeValue({ maximum, valueLabels }: RatingScale, value: number | null): string {
  if (value === null) {
    return "Not set";
  }

  return valueLabels ? `${value} · ${valueLabels[value - 1]}` : `${value} of ${maximum}`;
}

type RatingSliderProps = {
  scale: RatingScale;
  value: number | null;
  onChange: (value: number | null) => void;
  isClearable?: boolean;
};

export function RatingSlider({ scale, value, onChange, isClearable = false }: RatingSliderProps): ReactElement {
  const isSet = value !== null;
  const thumbValue = value ?? Math.ceil(scale.maximum / 2);
  const valueText = describeValue(scale, value);

  function changeValue(nextValue: number): void {
    if (nextValue !== value) {
      void selectionAsync();
      onChange(nextValue);
    }
  }

  function stepValue(step: number): void {
    changeValue(value === null ? thumbValue : clamp(value + step, 1, scale.maximum));
  }

  return (
    <View>
      <View aria-hidden style={[styles.row, styles.titleRow]}>
        <Icon icon={scale.icon} size={18} />
        <Text variant="heading" style={styles.label}>
          {scale.label}
        </Text>
        <Text variant={isSet ? "secondaryStrong" : "secondary"} color={isSet ? "accent" : "textTertiary"}>
          {valueText}
        </Text>
      </View>

      <View style={styles.row}>
        <View style={styles.track}>
          {/* The native slider does not pass VoiceOver's adjustments on, so this view is the accessible control. */}
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={scale.label}
            aria-valuemin={1}
            aria-valuemax={scale.maximum}
            aria-valuenow={thumbValue}
            aria-valuetext={valueText}
            accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
            onAccessibilityAction={({ nativeEvent }) => stepValue(nativeEvent.actionName === "increment" ? 1 : -1)}
          >
            <View aria-hidden>
              <Slider
                minimumValue={1}
                maximumValue={scale.maximum}
                step={1}
                tapToSeek
                thumbSize={26}
                value={thumbValue}
                onValueChange={changeValue}
                // A touch that leaves the thumb where it rests changes no value, and is reported only here.
                onSlidingComplete={changeValue}
                minimumTrackTintColor={isSet ? colors.accent : colors.outline}
                maximumTrackTintColor={colors.outline}
                thumbTintColor={isSet ? colors.textPrimary : colors.textTertiary}
                style={styles.slider}
              />
            </View>
          </View>
          <View aria-hidden style={[styles.row, styles.endLabels]}>
            <Text variant="caption" color="textTertiary">
              {scale.lowLabel}
            </Text>
            <Text variant="caption" color="textTertiary">
              {scale.highLabel}
            </Text>
          </View>
        </View>
        {isClearable && <ClearButton fieldName={scale.label} isDisabled={!isSet} onPress={() => onChange(null)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  titleRow: { flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  label: { flexGrow: 1 },
  track: { flex: 1, marginTop: -spacing.xs },
  slider: { height: sizes.touchTarget },
  endLabels: { justifyContent: "space-between", marginTop: -spacing.sm },
});
