import { router } from "expo-router";
import type { ReactElement } from "react";
import type { Application } from "../../api/types";
import { LEVEL_LABELS } from "../../constants/levels";
import type { ColorName } from "../../constants/theme";
import { useAccount } from "../../context/MemberContext";
import { useApplicationRefresh } from "../../hooks/access/useApplicationRefresh";
import { getSport } from "../../utils/sports";
import { AccountCard } from "../profile/AccountCard";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";
import { NavigationHeader } from "../ui/NavigationHeader";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { ScreenIntro } from "../ui/ScreenIntro";
import { Text } from "../ui/Text";

type StatusContent = { label: string; color: ColorName; title: string; message: string };

const STATUS_CONTENT: Record<Application["status"], StatusContent> = {
  pending: {
    label: "Pending",
    color: "accent",
    title: "You're on the list",
    message: "We open one cohort of 15 at a time, and we'll email your code when there's a place for you.",
  },
  invited: {
    label: "Invited",
    color: "success",
    title: "There's a place for you",
    message: "Your code is in your email. Enter it to join your cohort.",
  },
  rejected: {
    label: "Not selected",
    color: "textSecondary",
    title: "Not this time",
    message: "We couldn't offer you a place in this round. You're welcome to apply again.",
  },
};

export function WaitingScreen(): ReactElement | null {
  const { user, application } = useAccount();
  const { hasRefreshFailed } = useApplicationRefresh();

  if (application === null) {
    return null;
  }

  const { label, color, title, message } = STATUS_CONTENT[application.status];
  const isInvited = application.status === "invited";

  return (
    <Screen
      header={<NavigationHeader exit="none" />}
      footer={
        <>
          {application.status === "rejected" && (
            <Button label="Apply again" onPress={() => router.navigate("/apply")} />
          )}
          <Button
            tone={isInvited ? "accent" : "neutral"}
            label={isInvited ? "Enter your code" : "I have an invite"}
            onPress={() => router.navigate("/invite")}
          />
        </>
      }
    >
      <ScreenIntro title={title} message={message} />
      {hasRefreshFailed && (
        <Notice
          tone="neutral"
          title="We couldn't check for news"
          message="This is your last known status. We'll keep trying."
        />
      )}
      <Card>
        <CardHeader title="Your application" accessory={<Badge label={label} color={color} />} />
        <Text variant="transcript">“{application.motivation}”</Text>
        <Text variant="secondary" color="textSecondary">
          {user.displayName} · {getSport(application.sport).name} · {LEVEL_LABELS[application.level]}
        </Text>
      </Card>
      <AccountCard />
    </Screen>
  );
}
