import { notificationAsync } from "expo-haptics";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RATING_SCALES, WELLBEING_RATINGS } from "../../constants/ratings";
import { spacing } from "../../constants/theme";
import { useJournal } from "../../context/MemberContext";
import { useMetricsForm } from "../../hooks/record/useMetricsForm";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { LeaveGuard } from "../../hooks/useLeaveGuard";
import type { Draft, Metrics } from "../../types/journal";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { NavigationHeader } from "../ui/NavigationHeader";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";
import { LeaveDraftSheet } from "./LeaveDraftSheet";
import { RatingSlider } from "./RatingSlider";
import { SleepHoursStepper } from "./SleepHoursStepper";

type WellbeingStepProps = { draft: Draft; leaveGuard: LeaveGuard };

export function WellbeingStep({ draft, leaveGuard }: WellbeingStepProps): ReactElement {
  const journal = useJournal();
  const { values, setValue, metrics } = useMetricsForm(draft);

  const saveAction = useAsyncAction(async (completeMetrics: Metrics) => {
    await journal.saveEntry(draft, completeMetrics);
    void notificationAsync();
    leaveGuard.leaveScreen(() => router.replace(`/entry/${draft.id}`));
  });

  const footer = (
    <>
      {saveAction.error && <Notice {...saveAction.error} />}
      {metrics === null && (
        <Text variant="caption" color="textSecondary" align="center">
          Set the first four sliders to save.
        </Text>
      )}
      <Button
        label="Save entry"
        isDisabled={metrics === null}
        isBusy={saveAction.isBusy}
        onPress={() => metrics && saveAction.run(metrics)}
      />
    </>
  );

  return (
    <Screen header={<NavigationHeader exit="close" title="How are you today?" />} footer={footer}>
      <Card style={styles.requiredCard}>
        {WELLBEING_RATINGS.map((name) => (
          <RatingSlider
            key={name}
            scale={RATING_SCALES[name]}
            value={values[name]}
            onChange={(value) => setValue(name, value)}
          />
        ))}
      </Card>

      <SectionLabel>Optional</SectionLabel>
      <Card style={styles.optionalCard}>
        <RatingSlider
          isClearable
          scale={RATING_SCALES.performance}
          value={values.performance}
          onChange={(value) => setValue("performance", value)}
        />
        <Divider />
        <SleepHoursStepper value={values.sleepHours} onChange={(value) => setValue("sleepHours", value)} />
      </Card>

      <LeaveDraftSheet draft={draft} leaveGuard={leaveGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  requiredCard: { gap: spacing.gutter },
  optionalCard: { paddingBottom: spacing.md },
});
