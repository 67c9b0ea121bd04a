import Check from "lucide-react-native/icons/check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useJournal, useSyncStatus } from "../../context/MemberContext";
import type { LocalEntry } from "../../types/journal";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Spinner } from "../ui/Spinner";
import { Text } from "../ui/Text";
import { TextButton } from "../ui/TextButton";

/** Each stage is complete once the entry has reached its status. */
const STAGES = [
  { status: "recorded", label: "Saved on this phone" },
  { status: "uploaded", label: "Uploading your recording" },
  { status: "transcribed", label: "Writing down your words" },
  { status: "analysed", label: "Finding what to try next" },
];

type ProgressCardProps = { entry: LocalEntry };

export function ProgressCard({ entry }: ProgressCardProps): ReactElement {
  const { syncEngine } = useJournal();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const isRetrying = useSyncStatus((status) => entry.id in status.retries || status.failure === "server");
  const currentIndex = STAGES.findIndex((stage) => stage.status === entry.status) + 1;

  function renderStageIcon(index: number): ReactElement {
    if (index < currentIndex) {
      return <Icon icon={Check} color="success" />;
    }

    return index === currentIndex && isOnline ? <Spinner /> : <Icon icon={CircleDashed} color="textTertiary" />;
  }

  return (
    <Card>
      <View accessible role="progressbar" aria-label={STAGES[currentIndex]?.label} style={styles.stages}>
        {STAGES.map(({ label }, index) => (
          <View key={label} style={styles.stage}>
            {renderStageIcon(index)}
            <Text color={index === currentIndex ? "textPrimary" : "textTertiary"} style={styles.label}>
              {label}
            </Text>
          </View>
        ))}
      </View>

      {!isOnline && (
        <Text variant="secondary" color="accent">
          You are offline. This carries on by itself when you are back online.
        </Text>
      )}
      {isOnline && isRetrying && (
        <View>
          <Text variant="secondary" color="textSecondary">
            This is taking longer than usual. We&apos;ll try again shortly.
          </Text>
          <TextButton label="Try now" align="flex-start" onPress={syncEngine.resume} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stages: { gap: spacing.md },
  stage: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1 },
});
