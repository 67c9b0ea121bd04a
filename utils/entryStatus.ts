import type { LocalEntry } from "../types/journal";

/** True while the server is transcribing or analysing the entry. */
export function isAwaitingAnalysis({ status, pendingOperation }: LocalEntry): boolean {
  return pendingOperation === null && (status === "uploaded" || status === "transcribed");
}
