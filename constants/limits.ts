export const MIN_RECORDING_SEC = 3;
export const MAX_RECORDING_SEC = 60;
export const MAX_SLEEP_HOURS = 14;
export const MAX_TRANSCRIPT_LENGTH = 4_000;
export const REQUIRED_ACTIVE_DAYS = 30;
