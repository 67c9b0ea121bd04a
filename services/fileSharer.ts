import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface FileSharer {
  shareText(text: string): Promise<void>;
  /** Android's receiving app reads the file after `shareText` resolves, so it is deleted separately. */
  deleteSharedFile(): Promise<void>;
}

function getSharedFile(): File {
  return new File(Paths.cache, "warmdown-transcripts.txt");
}

export const deviceFileSharer: FileSharer = {
  async shareText(text) {
    const file = getSharedFile();
    file.write(text);
    await shareAsync(file.uri, { mimeType: "text/plain", UTI: "public.plain-text" });
  },
  async deleteSharedFile() {
    const file = getSharedFile();
    if (file.exists) {
      file.delete();
    }
  },
};
