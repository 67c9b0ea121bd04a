import { useKeepAwake } from "expo-keep-awake";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ENTRY_TYPE_DETAILS } from "../../constants/entryTypes";
import type { ActiveRecording } from "../../hooks/record/useDraftRecorder";
import { getToday } from "../../utils/dates";
import { choosePrompts, getSport } from "../../utils/sports";
import { NavigationHeader } from "../ui/NavigationHeader";
import { Screen } from "../ui/Screen";
import { Countdown } from "./Countdown";
import { LiveWaveform } from "./LiveWaveform";
import { PromptSequence } from "./PromptSequence";

type RecordingStepProps = { recording: ActiveRecording; onStop: () => void };

export function RecordingStep({ recording: { type, sportId, meterStore }, onStop }: RecordingStepProps): ReactElement {
  const sport = getSport(sportId);
  const [prompts] = useState(() => choosePrompts(sport, type, getToday()));

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen
      header={<NavigationHeader exit="close" title={`${sport.name} · ${ENTRY_TYPE_DETAILS[type].label}`} />}
      footer={<Countdown meterStore={meterStore} onStop={onStop} />}
      contentStyle={styles.content}
    >
      <PromptSequence prompts={prompts} />
      <LiveWaveform meterStore={meterStore} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "space-evenly", gap: 0, paddingBottom: 0 },
});
