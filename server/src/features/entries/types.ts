export const ENTRY_TYPES = ["training", "competition", "recovery"] as const;

export type EntryType = (typeof ENTRY_TYPES)[number];

/** The athlete's self-ratings. 5 is best on the 1-5 scales, except `soreness`, where 1 means none. */
export type Metrics = {
  sleepQuality: number;
  sleepHours: number | null;
  soreness: number;
  nutrition: number;
  mentalEnergy: number;
  /** 1-10. */
  performance: number | null;
};

export const ENTRY_STATUSES = ["recorded", "uploaded", "transcribed", "analysed", "failed"] as const;

export const FAIL_REASONS = ["transcription_failed", "analysis_failed"] as const;
