import { execFileSync } from "node:child_process";
import { mkdirSync } from "node:fs";
import { MICROPHONE_INPUT_PATH, OUTPUT_DIRECTORY, SPOKEN_ENTRY_PATH } from "./environment";

/** Chromium's fake microphone plays only WAV. */
export default function writeMicrophoneInput() {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  execFileSync("ffmpeg", ["-v", "error", "-y", "-i", SPOKEN_ENTRY_PATH, MICROPHONE_INPUT_PATH]);
}
