import type { Level } from "../api/types";

export const LEVELS: Level[] = ["recreational", "amateur", "semi-pro", "pro"];

export const LEVEL_LABELS: Record<Level, string> = {
  recreational: "Recreational",
  amateur: "Amateur",
  "semi-pro": "Semi-pro",
  pro: "Pro",
};
