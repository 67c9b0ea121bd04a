import { router } from "expo-router";
import compact from "lodash/compact";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LEVEL_LABELS } from "../../constants/levels";
import { radii, spacing, tones } from "../../constants/theme";
import { useAccount } from "../../context/MemberContext";
import { getSport } from "../../utils/sports";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const AVATAR_SIZE = 60;
const NO_BREAK_SPACE = "\u00A0";

export function ProfileHeader(): ReactElement {
  const { user, membership } = useAccount();
  const [initial] = Array.from(user.displayName?.toUpperCase() ?? "");
  const details = compact([
    user.primarySport && getSport(user.primarySport).name,
    user.level && LEVEL_LABELS[user.level],
    membership && `Cohort${NO_BREAK_SPACE}${membership.cohortNumber}`,
  ]);

  return (
    <View style={styles.header}>
      <Touchable aria-label="Edit profile" onPress={() => router.navigate("/settings/profile")} style={styles.avatar}>
        <Text aria-hidden variant="subtitle" color="accent" allowFontScaling={false}>
          {initial}
        </Text>
        <View style={styles.editBadge}>
          <Icon icon={Pencil} size={12} />
        </View>
      </Touchable>
      <View style={styles.text}>
        <Text role="heading" variant="subtitle">
          {user.displayName}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {details.join(" · ")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  avatar: {
    ...tones.accent.surface,
    alignItems: "center",
    justifyContent: "center",
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  editBadge: {
    ...tones.neutral.surface,
    position: "absolute",
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
