import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radii, spacing, tones, type Tone } from "../../constants/theme";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

type NoticeProps = { title: string; message?: string; tone?: Tone; action?: ReactNode };

export function Notice({ title, message = "", tone = "danger", action }: NoticeProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);

  return (
    <View style={[styles.notice, tones[tone].surface]}>
      <View accessible role="alert" style={styles.text}>
        <Text variant="heading" color={tones[tone].color}>
          {title}
        </Text>
        {message !== "" && (
          <Text variant="secondary" color="textSecondary">
            {message}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
  text: { gap: spacing.xs },
});
