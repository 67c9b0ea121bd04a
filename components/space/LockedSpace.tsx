import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { REQUIRED_ACTIVE_DAYS } from "../../constants/limits";
import { spacing } from "../../constants/theme";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { EXERCISES } from "./exercises";
import { Fade } from "./Fade";
import { MoonIllustration } from "./MoonIllustration";

/** The moon clears the horizon only once the Space is unlocked. */
const MAX_ELEVATION = 0.7;

type LockedSpaceProps = { activeDayCount: number };

export function LockedSpace({ activeDayCount }: LockedSpaceProps): ReactElement {
  const { height } = useWindowDimensions();

  return (
    <Fade style={styles.content}>
      <MoonIllustration diameter={height / 9} elevation={(MAX_ELEVATION * activeDayCount) / REQUIRED_ACTIVE_DAYS} />
      <View style={styles.text}>
        <Text role="heading" variant="learning" align="center">
          {activeDayCount} of {REQUIRED_ACTIVE_DAYS} active days
        </Text>
        <Text color="textSecondary" align="center">
          The Space opens at {REQUIRED_ACTIVE_DAYS}, however long that takes. Rest and rehab days count too, as recovery
          entries.
        </Text>
      </View>
      <View style={styles.exercises}>
        {EXERCISES.map(({ title, icon }) => (
          <View key={title} style={styles.exercise}>
            <Icon icon={icon} color="space" />
            <Text variant="summary" color="textSecondary">
              {title}
            </Text>
          </View>
        ))}
      </View>
    </Fade>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "space-evenly", gap: spacing.lg },
  text: { gap: spacing.sm, maxWidth: 270 },
  exercises: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: spacing.sm },
  exercise: { alignItems: "center", gap: spacing.xs, minWidth: 84 },
});
