export type AudioFormat = {
  contentType: string;
  /** File name extension, without the dot. */
  extension: string;
  /** Name of the ffmpeg decoder that the audio stream must use. */
  codec: string;
  /** Checks the container's structure without decoding the audio. */
  matchesContainer(audio: Buffer): boolean;
};

const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;

/** ISO 14496-12, section 4.2: size 0 extends to the end of the file, and size 1 is followed by a 64-bit size. */
function readBoxSize(audio: Buffer, offset: number): number {
  const size = audio.readUInt32BE(offset);
  if (size === 0) return audio.length - offset;
  if (size === 1 && offset + LARGE_BOX_HEADER_BYTES <= audio.length) {
    return Number(audio.readBigUInt64BE(offset + BOX_HEADER_BYTES));
  }
  return size;
}

/** ffmpeg decodes some truncated MP4 files without an error, so the top-level boxes must add up to the file size. */
function isCompleteMp4(audio: Buffer): boolean {
  if (audio.toString("latin1", 4, BOX_HEADER_BYTES) !== "ftyp") return false;

  let offset = 0;
  while (offset + BOX_HEADER_BYTES <= audio.length) {
    const size = readBoxSize(audio, offset);
    if (size < BOX_HEADER_BYTES) return false;
    offset += size;
  }
  return offset === audio.length;
}

export const AAC_MP4_FORMAT: AudioFormat = {
  contentType: "audio/mp4",
  extension: "m4a",
  codec: "aac",
  matchesContainer: isCompleteMp4,
};
