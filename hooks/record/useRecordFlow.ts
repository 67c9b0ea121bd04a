import { useState } from "react";
import type { EntryType } from "../../api/types";
import { useJournalState } from "../../context/MemberContext";
import { useServices } from "../../context/ServicesContext";
import type { Draft } from "../../types/journal";
import { useAsyncAction, type AsyncAction } from "../useAsyncAction";
import { useLeaveGuard, type LeaveGuard } from "../useLeaveGuard";
import { usePermission, type Permission } from "../usePermission";
import { useDraftRecorder, type ActiveRecording } from "./useDraftRecorder";

const RECORDER_ERROR = {
  title: "Nothing was recorded",
  message: "Another app may be using the microphone, or this phone may be out of space. Try again.",
};

type RecordFlow = {
  microphone: Permission;
  recordAction: AsyncAction<[type: EntryType, sportId: string]>;
  activeRecording: ActiveRecording | null;
  stopRecording: () => void;
  draft: Draft | null;
  leaveGuard: LeaveGuard;
};

/** With `draftId`, the flow starts at the wellbeing step of that stored draft. */
export function useRecordFlow(draftId: string | undefined): RecordFlow {
  const microphone = usePermission(useServices().audioRecorder);
  const storedDraft = useJournalState((state) => state.drafts.find(({ id }) => id === draftId));
  const [draft, setDraft] = useState(storedDraft ?? null);
  const { activeRecording, recordDraft, stopRecording } = useDraftRecorder(setDraft);
  const leaveGuard = useLeaveGuard(activeRecording !== null || draft !== null, stopRecording);

  const recordAction = useAsyncAction(async (type: EntryType, sportId: string) => {
    leaveGuard.cancelLeave();

    if (microphone.state === "granted" || (await microphone.request()) === "granted") {
      await recordDraft(type, sportId);
    }
  }, RECORDER_ERROR);

  return { microphone, recordAction, activeRecording, stopRecording, draft, leaveGuard };
}
