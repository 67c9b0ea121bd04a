import type { Level } from "../api/types";

export const LEVELS = ["recreational", "amateur", "semi-pro", "pro"] as const satisfies Level[];

export const LEVEL_LABELS: Record<Level, string> = {
  recreational: "Recreational",
  amateur: "Amateur",
  "semi-pro": "Semi-pro",
  pro: "Pro",
};
