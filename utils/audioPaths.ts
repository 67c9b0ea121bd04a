/** Where expo-audio writes on iOS and on Android. A file stays there if the app is killed while it records. */
export const RECORDER_DIRECTORIES = ["ExpoAudio", "Audio"];

export function getAudioDirectory(userId: string): string {
  return `recordings/${userId}`;
}

export function getAudioPath(userId: string, entryId: string): string {
  return `${getAudioDirectory(userId)}/${entryId}.m4a`;
}
