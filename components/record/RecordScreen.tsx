import { useState, type ReactElement } from "react";
import { useAccount } from "../../context/MemberContext";
import { useRecordFlow } from "../../hooks/record/useRecordFlow";
import { MicrophoneDeniedStep } from "./MicrophoneDeniedStep";
import { RecordingStep } from "./RecordingStep";
import { SetupStep } from "./SetupStep";
import { WellbeingStep } from "./WellbeingStep";

type RecordScreenProps = { draftId?: string };

export function RecordScreen({ draftId }: RecordScreenProps): ReactElement {
  const { microphone, recordAction, activeRecording, stopRecording, draft, leaveGuard } = useRecordFlow(draftId);
  // Outlives the setup step, which returns after a recording that is too short.
  const [sportId, setSportId] = useState(useAccount().user.primarySport);

  if (draft) {
    return <WellbeingStep draft={draft} leaveGuard={leaveGuard} />;
  }
  if (activeRecording) {
    return <RecordingStep recording={activeRecording} onStop={stopRecording} />;
  }
  if (microphone.state === "denied" || microphone.state === "blocked") {
    return <MicrophoneDeniedStep microphone={microphone} />;
  }
  return (
    <SetupStep sportId={sportId} error={recordAction.error} onSelectSport={setSportId} onStart={recordAction.run} />
  );
}
