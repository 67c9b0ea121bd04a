import type { ReactElement } from "react";
import { useRecordFlow } from "../../hooks/record/useRecordFlow";
import { MicrophoneDeniedStep } from "./MicrophoneDeniedStep";
import { RecordingStep } from "./RecordingStep";
import { SetupStep } from "./SetupStep";
import { WellbeingStep } from "./WellbeingStep";

type RecordScreenProps = { draftId?: string };

export function RecordScreen({ draftId }: RecordScreenProps): ReactElement {
  const { microphone, recordAction, activeRecording, stopRecording, draft, leaveGuard } = useRecordFlow(draftId);

  if (draft) {
    return <WellbeingStep draft={draft} leaveGuard={leaveGuard} />;
  }
  if (activeRecording) {
    return <RecordingStep recording={activeRecording} onStop={stopRecording} />;
  }
  if (microphone.state === "denied" || microphone.state === "blocked") {
    return <MicrophoneDeniedStep microphone={microphone} />;
  }
  return <SetupStep error={recordAction.error} onStart={recordAction.run} />;
}
