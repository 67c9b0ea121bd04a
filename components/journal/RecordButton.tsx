import { router } from "expo-router";
import Mic from "lucide-react-native/icons/mic";
import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { colors, radii, spacing } from "../../constants/theme";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

const BUTTON_SIZE = 72;

/** The list fades out over this height, and pads its end by as much so that its last row scrolls clear. */
export const RECORD_BUTTON_AREA_HEIGHT = 140;

export function RecordButton(): ReactElement {
  const gradientId = useId();

  return (
    <>
      <View aria-hidden style={styles.fade}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
              <Stop offset={0.5} stopColor={colors.background} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Touchable aria-label="Record an entry" onPress={() => router.navigate("/record")} style={styles.halo}>
        <View style={styles.button}>
          <Icon icon={Mic} color="background" size={32} />
        </View>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: RECORD_BUTTON_AREA_HEIGHT,
    pointerEvents: "none",
  },
  halo: {
    position: "absolute",
    bottom: spacing.sm,
    alignSelf: "center",
    padding: spacing.sm,
    backgroundColor: colors.accentSurface,
    borderRadius: radii.round,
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
