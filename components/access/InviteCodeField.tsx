import range from "lodash/range";
import { useState, type ReactElement } from "react";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import { INVITE_CODE_LENGTH } from "../../constants/limits";
import { colors, sizes, spacing } from "../../constants/theme";
import { Text } from "../ui/Text";

const CELL_RADIUS = 8;

function normalizeCode(text: string): string {
  return text
    .replace(/[^a-z0-9]/gi, "")
    .toUpperCase()
    .slice(0, INVITE_CODE_LENGTH);
}

type InviteCodeFieldProps = {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
};

/** One text input over the cells, so that paste, deletion and screen readers work as in any other field. */
export function InviteCodeField({ code, isInvalid, onChange, onSubmit }: InviteCodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {range(INVITE_CODE_LENGTH).map((index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === INVITE_CODE_LENGTH / 2 && styles.groupStart,
              isInvalid && styles.invalid,
              isFocused && index === code.length && styles.focused,
            ]}
          >
            <Text variant="subtitle" maxFontSizeMultiplier={1.2}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        aria-label="Invite code"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        enterKeyHint="go"
        keyboardAppearance="dark"
        // Android's predictive keyboards repeat characters when the value is changed to upper case.
        keyboardType={Platform.select({ ios: "ascii-capable", android: "visible-password" })}
        value={code}
        onChangeText={(text) => onChange(normalizeCode(text))}
        onSubmitEditing={() => onSubmit()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: "row", gap: spacing.xs },
  cell: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.control,
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderRadius: CELL_RADIUS,
    borderWidth: 1,
  },
  // At a lower opacity, iOS would deliver no touches to the input and screen readers would skip it.
  input: { position: "absolute", width: "100%", height: "100%", opacity: 0.011 },
  groupStart: { marginLeft: spacing.sm },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
