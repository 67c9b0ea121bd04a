export function getAudioDirectory(userId: string): string {
  return `recordings/${userId}`;
}

export function getAudioPath(userId: string, entryId: string): string {
  return `${getAudioDirectory(userId)}/${entryId}.m4a`;
}
