import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";
import type { ErrorMessage } from "../constants/errorMessages";
import { useJournal } from "../context/MemberContext";
import { prepareAudio } from "../sync/localAudio";
import type { LocalEntry } from "../types/journal";
import { useAppStateListener } from "./useAppStateListener";
import { useAsyncAction, type AsyncAction } from "./useAsyncAction";

const STATUS_INTERVAL_MS = 200;

const PLAYER_ERROR = { title: "Couldn't play this recording", message: "Try again in a moment." };

type Playback = { isPlaying: boolean; positionSec: number; toggleAction: AsyncAction; error: ErrorMessage | null };

export function usePlayback(entry: LocalEntry): Playback {
  const journal = useJournal();
  const player = useAudioPlayer(null, { updateInterval: STATUS_INTERVAL_MS });
  const { playing, currentTime, didJustFinish, error: playerError } = useAudioPlayerStatus(player);
  const isFocused = useIsFocused();
  const hasSourceRef = useRef(false);

  useEffect(() => {
    if (didJustFinish) {
      player.pause();
      void player.seekTo(0);
    }
  }, [didJustFinish, player]);

  // Both platforms resume a paused player on return to the foreground, which could play a private entry aloud.
  useAppStateListener("active", () => player.pause());

  useEffect(() => {
    if (!isFocused) {
      player.pause();
    }
  }, [isFocused, player]);

  const toggleAction = useAsyncAction(async () => {
    if (playing) {
      return player.pause();
    }

    if (!hasSourceRef.current) {
      const uri = await prepareAudio(journal, entry);
      if (uri === null) {
        return;
      }
      player.replace({ uri });
      hasSourceRef.current = true;
    }

    // The recording mode would route the sound to the earpiece on iOS.
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    player.play();
  }, PLAYER_ERROR);

  return {
    isPlaying: playing,
    positionSec: currentTime,
    toggleAction,
    error: playerError ? PLAYER_ERROR : toggleAction.error,
  };
}
