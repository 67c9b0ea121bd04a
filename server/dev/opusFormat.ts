import type { AudioFormat } from "../src/audio/formats.ts";

const EBML_SIGNATURE = Buffer.from("1a45dfa3", "hex");

/** The output of Chromium's MediaRecorder in the browser preview. Its header may declare no size or duration. */
export const OPUS_WEBM_FORMAT: AudioFormat = {
  contentType: "audio/webm",
  extension: "webm",
  codec: "opus",
  matchesContainer: (audio) => audio.subarray(0, EBML_SIGNATURE.length).equals(EBML_SIGNATURE),
};
