export type StoredAudio = { key: string; modifiedAt: Date };

/** Keys are slash-separated and start with the owner's user id. A recording is at most 2 MB, so it is passed whole. */
export interface AudioStore {
  /** Stores `audio` atomically: a reader never sees a partial object. */
  putAudio(key: string, audio: Buffer): Promise<void>;
  /** Resolves to null when `key` does not exist. */
  getAudio(key: string): Promise<Buffer | null>;
  /** Succeeds when `key` does not exist. */
  deleteAudio(key: string): Promise<void>;
  /** Lists the objects of one user, or of all users when `userId` is omitted. */
  listAudio(userId?: string): AsyncIterable<StoredAudio>;
}
