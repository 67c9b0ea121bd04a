import { router } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import Mic from "lucide-react-native/icons/mic";
import Wind from "lucide-react-native/icons/wind";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { fonts, spacing } from "../../constants/theme";
import { useSession } from "../../context/SessionContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { SessionState } from "../../stores/sessionStore";
import { Button } from "../ui/Button";
import { FeatureRow } from "../ui/FeatureRow";
import { Logo } from "../ui/Logo";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { useIsCompactHeight } from "../ui/useIsCompactHeight";

export function WelcomeScreen(): ReactElement {
  const { sessionStore } = useSession();
  const isCompact = useIsCompactHeight();
  const headlineVariant = isCompact ? "prompt" : "display";

  const startAction = useAsyncAction(async (intent: SessionState["intent"]) => {
    await sessionStore.commit({ intent });
    router.navigate("/sign-in");
  });

  return (
    <Screen
      contentStyle={[styles.content, isCompact && styles.compactContent]}
      footer={
        <>
          {startAction.error && <Notice {...startAction.error} />}
          <Button label="Apply" onPress={() => startAction.run("apply")} />
          <Button tone="neutral" label="I have an invite" onPress={() => startAction.run("invite")} />
          <Text variant="caption" color="textSecondary" align="center">
            Invite-only beta, in cohorts of 15
          </Text>
        </>
      }
    >
      <Logo />
      <View style={styles.headline}>
        <Text variant="label" color="accent">
          Warmdown
        </Text>
        <Text role="heading" variant={headlineVariant}>
          {"Say how it went.\n"}
          <Text variant={headlineVariant} color="accent" style={styles.italic}>
            See why.
          </Text>
        </Text>
      </View>
      <View style={styles.features}>
        <FeatureRow icon={Mic} text="Talk for 60 seconds after you train, compete or rest." />
        <FeatureRow icon={ChartLine} text="Learn when your form dips, and what came before it." />
        <FeatureRow icon={Wind} text="Slow down in a calm space that keeps no score." />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: spacing.xxl, paddingTop: spacing.lg },
  compactContent: { gap: spacing.lg },
  headline: { gap: spacing.sm },
  italic: { fontFamily: fonts.serifItalic },
  features: { gap: spacing.md },
});
