/** A key has the form `USER_ID/FILE_NAME`. A recording is at most 2 MB, so it is passed whole. */
export interface AudioStore {
  /** Stores `audio` atomically: a reader never sees a partial object. */
  putAudio(key: string, audio: Buffer): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  getAudio(key: string): Promise<Buffer | null>;
  /** Succeeds when `key` does not exist. */
  deleteAudio(key: string): Promise<void>;
  listAudioKeys(userId: string): Promise<string[]>;
}
