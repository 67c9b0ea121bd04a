import type { RatingName } from "./ratings";
import type { ColorName } from "./theme";

/** Below `minEntryCount` entries, the server writes no synthesis for the period. */
export const PERIODS = {
  week: { dayCount: 7, minEntryCount: 3, title: "Your week", adjective: "weekly" },
  month: { dayCount: 30, minEntryCount: 8, title: "Your month", adjective: "monthly" },
} as const;

/** The longest history that the server reads for a synthesis. */
export const SYNTHESIS_HISTORY_DAY_COUNT = 90;

export type ChartSeries = {
  rating: RatingName;
  label: string;
  color: ColorName;
  thickness: number;
  dashPattern?: [number, number];
};

export const CHART_SERIES: ChartSeries[] = [
  { rating: "performance", label: "Performance", color: "accent", thickness: 2.5 },
  { rating: "mentalEnergy", label: "Mental energy", color: "success", thickness: 1.25, dashPattern: [6, 4] },
  { rating: "sleepQuality", label: "Sleep", color: "space", thickness: 1.25, dashPattern: [2, 3] },
];
