import type { Drop, SynthesisPeriod } from "../../api/types";
import { CHART_SERIES, PERIODS, type ChartSeries } from "../../constants/insights";
import { RATING_SCALES } from "../../constants/ratings";
import { formatPeriodDate } from "../../utils/periods";
import { getAverage, hasEntries, type PeriodDay } from "../../utils/periodStatistics";

export function describeEntryThreshold(period: SynthesisPeriod): string {
  const { minEntryCount, adjective } = PERIODS[period];

  return `Log ${minEntryCount} entries to see your first ${adjective} view.`;
}

export function describeEntryCount(period: SynthesisPeriod, entryCount: number): string {
  const { minEntryCount, dayCount } = PERIODS[period];

  return `${entryCount} of ${minEntryCount} in the last ${dayCount} days. Rest and rehab days count too.`;
}

function describeSeries({ rating, label }: ChartSeries, days: PeriodDay[]): string {
  const values = days.flatMap((day) => getAverage(day.entries, rating) ?? []);
  if (values.length === 0) {
    return `${label} not rated.`;
  }

  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const range = lowest === highest ? `steady at ${lowest}` : `between ${lowest} and ${highest}`;
  return `${label} ${range} out of ${RATING_SCALES[rating].maximum}.`;
}

/** The graph's text alternative. */
export function describeChart(days: PeriodDay[], drops: Drop[]): string {
  const dropDays = days.filter((day) => drops.some((drop) => drop.date === day.date));

  return [
    `Graph of the last ${days.length} days, ${days.filter(hasEntries).length} logged.`,
    ...CHART_SERIES.map((series) => describeSeries(series, days)),
    ...dropDays.map(({ date }) => `Drop on ${formatPeriodDate(date, "dddd D MMMM")}.`),
  ].join(" ");
}
