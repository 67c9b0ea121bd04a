export const DEFAULT_REMINDER_TIME = "19:30";

/** Appears on the lock screen, so it contains nothing from the journal. */
export const REMINDER_CONTENT = { title: "Warmdown", body: "How did today go? It takes a minute." };
