import { execFileSync } from "node:child_process";
import { mkdirSync } from "node:fs";
import { MICROPHONE_INPUT_PATH, OUTPUT_DIRECTORY, SPOKEN_ENTRY_PATH } from "./environment";

/** Chromium's fake microphone plays only WAV, and starts before the recorder does, hence the leading silence. */
export default function writeMicrophoneInput() {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  execFileSync("ffmpeg", ["-v", "error", "-y", "-i", SPOKEN_ENTRY_PATH, "-af", "adelay=700", MICROPHONE_INPUT_PATH]);
}
