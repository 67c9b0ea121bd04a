import CalendarDays from "lucide-react-native/icons/calendar-days";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../../constants/theme";
import { useSyncStatus } from "../../context/MemberContext";
import { EmptyState } from "../ui/EmptyState";
import { IconBadge } from "../ui/IconBadge";
import { Skeleton } from "../ui/Skeleton";

const EMPTY_STATES = {
  none: {
    illustration: <IconBadge icon={CalendarDays} size={64} />,
    title: "No finished weeks yet",
    message: "Every Monday to Sunday with 3 or more entries is kept here.",
  },
  pending: {
    illustration: <IconBadge icon={RefreshCw} size={64} />,
    title: "Updating your weeks",
    message: "They appear as soon as your latest changes have gone through.",
  },
  offline: {
    illustration: <IconBadge icon={CloudOff} size={64} />,
    title: "You are offline",
    message: "Earlier weeks appear when you are back online.",
  },
};

type EmptyWeekListProps = { reason: "loading" | "pending" | "none" };

export function EmptyWeekList({ reason }: EmptyWeekListProps): ReactElement {
  const state = useSyncStatus(({ isOnline }) => (isOnline ? reason : "offline"));

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {state === "loading" ? (
        <Skeleton label="Loading earlier weeks" blockHeights={[200, 200, 200]} />
      ) : (
        <EmptyState {...EMPTY_STATES[state]} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
