export function countActiveDays(entries: { localDate: string }[]): number {
  return new Set(entries.map((entry) => entry.localDate)).size;
}
