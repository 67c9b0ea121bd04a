import type { FileSharer } from "../../services/fileSharer";

export class FakeFileSharer implements FileSharer {
  sharedText: string | null = null;

  async shareText(text: string): Promise<void> {
    this.sharedText = text;
  }

  async deleteSharedFile(): Promise<void> {
    this.sharedText = null;
  }
}
