import { router } from "expo-router";
import Mic from "lucide-react-native/icons/mic";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../constants/theme";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

const BUTTON_SIZE = 72;

/** The list pads its end by this much, so that its last row scrolls clear of the button. */
export const RECORD_BUTTON_AREA_HEIGHT = 104;

export function RecordButton(): ReactElement {
  return (
    <Touchable aria-label="Record an entry" onPress={() => router.navigate("/record")} style={styles.halo}>
      <View style={styles.button}>
        <Icon icon={Mic} color="background" size={32} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: "absolute",
    bottom: spacing.md,
    alignSelf: "center",
    padding: spacing.sm,
    backgroundColor: colors.accentSurface,
    borderRadius: radii.round,
    boxShadow: `0 0 28px 14px ${colors.backdrop}`,
  },
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    backgroundColor: colors.accent,
    borderRadius: radii.round,
  },
});
