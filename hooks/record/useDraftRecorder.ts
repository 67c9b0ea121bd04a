import { randomUUID } from "expo-crypto";
import { impactAsync } from "expo-haptics";
import moment from "moment";
import { useEffect, useRef, useState } from "react";
import type { EntryType } from "../../api/types";
import { showToast } from "../../components/ui/ToastHost";
import { STORAGE_ERROR } from "../../constants/errorMessages";
import { MIN_RECORDING_SEC } from "../../constants/limits";
import { useJournal } from "../../context/MemberContext";
import { useServices } from "../../context/ServicesContext";
import { createMeterStore, type MeterStore } from "../../stores/meterStore";
import type { Draft } from "../../types/journal";
import { getAudioPath } from "../../utils/audioPaths";
import { useAppStateListener } from "../useAppStateListener";
import { monitorRecording } from "./monitorRecording";

const TOO_SHORT_MESSAGE = { title: "Too short to save", message: `Talk for at least ${MIN_RECORDING_SEC} seconds.` };

export type ActiveRecording = { type: EntryType; sportId: string; meterStore: MeterStore };

type DraftRecorder = {
  activeRecording: ActiveRecording | null;
  /** Resolves when the recording has ended. Rejects when the recorder fails or returns no audio. */
  recordDraft: (type: EntryType, sportId: string) => Promise<void>;
  stopRecording: () => void;
};

/** However a recording ends, even by unmounting, it is stored as a draft and passed to `onDraft` if it is long enough. */
export function useDraftRecorder(onDraft: (draft: Draft) => void): DraftRecorder {
  const { audioRecorder, audioFileStore } = useServices();
  const journal = useJournal();
  const [activeRecording, setActiveRecording] = useState<ActiveRecording | null>(null);
  const stopControllerRef = useRef<AbortController>(null);

  function stopRecording(): void {
    stopControllerRef.current?.abort();
  }

  useAppStateListener("background", stopRecording);
  useEffect(() => stopRecording, []);

  async function captureAudio(type: EntryType, sportId: string): Promise<{ uri: string | null; durationMs: number }> {
    const stopController = new AbortController();
    stopControllerRef.current = stopController;
    const meterStore = createMeterStore();

    // iOS mutes haptics while it records, so they come before the start and after the stop.
    void impactAsync();
    const recording = await audioRecorder.startRecording();
    setActiveRecording({ type, sportId, meterStore });

    const durationMs = await monitorRecording(recording, meterStore, stopController.signal);
    const uri = await recording.stop();
    void impactAsync();

    return { uri, durationMs };
  }

  async function recordDraft(type: EntryType, sportId: string): Promise<void> {
    const id = randomUUID();
    const recordedAt = moment().format();
    const audioLocalPath = getAudioPath(journal.userId, id);

    const { uri, durationMs } = await captureAudio(type, sportId);
    const byteCount = uri === null ? 0 : await audioFileStore.importRecording(uri, audioLocalPath);

    if (durationMs < MIN_RECORDING_SEC * 1000) {
      await audioFileStore.deleteAudio(audioLocalPath);
      return showToast(TOO_SHORT_MESSAGE);
    }
    if (byteCount === 0) {
      await audioFileStore.deleteAudio(audioLocalPath);
      throw new Error(`recorder returned an empty file after ${durationMs} ms`);
    }

    const draft: Draft = {
      kind: "draft",
      id,
      type,
      sportId,
      recordedAt,
      audioLocalPath,
      durationSec: Math.round(durationMs / 1000),
    };

    // The audio is already on disk, so the athlete can go on, free some space and save the entry.
    await journal.saveDraft(draft).catch(() => showToast(STORAGE_ERROR));
    onDraft(draft);
  }

  return {
    activeRecording,
    recordDraft: (type, sportId) => recordDraft(type, sportId).finally(() => setActiveRecording(null)),
    stopRecording,
  };
}
