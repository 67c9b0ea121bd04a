import moment from "moment";

const DATE_FORMAT = "YYYY-MM-DD";

export function getToday(): string {
  return moment().format(DATE_FORMAT);
}

/** The date on the phone's clock when it recorded, whatever its time zone is now. */
export function getLocalDate(recordedAt: string): string {
  return recordedAt.slice(0, DATE_FORMAT.length);
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, "days").format(DATE_FORMAT);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return moment.utc(endDate).diff(moment.utc(startDate), "days");
}

export function formatLocalTime(recordedAt: string): string {
  return moment.parseZone(recordedAt).format("HH:mm");
}

/** Appends the year when it differs from that of `today`. */
export function formatDate(date: string, today: string, format: string): string {
  return moment.utc(date).format(moment.utc(date).isSame(moment.utc(today), "year") ? format : `${format} YYYY`);
}

export function formatDateHeading(date: string, today: string): string {
  if (date === today) {
    return "Today";
  }

  return date === addDays(today, -1) ? "Yesterday" : formatDate(date, today, "dddd D MMMM");
}

export function formatDuration(durationSec: number): string {
  return moment.utc(durationSec * 1000).format("m:ss");
}

export function getTimezone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
