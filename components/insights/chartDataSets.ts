import type { DataSet } from "react-native-gifted-charts";
import type { Drop } from "../../api/types";
import { CHART_SERIES, PERIODS, type ChartSeries } from "../../constants/insights";
import { RATING_SCALES, type RatingName } from "../../constants/ratings";
import { colors } from "../../constants/theme";
import { getAverage, type PeriodDay } from "../../utils/periodStatistics";
import { getPlotValue } from "./chartGeometry";

const DROP_RADIUS = 4.5;
const DROP_HIGHLIGHT_RADIUS = 9;

/** An undefined `value` is a gap in the line. */
type PlotPoint = { value: number | undefined; isDrop: boolean };

function listPlotPoints(days: PeriodDay[], drops: Drop[], rating: RatingName): PlotPoint[] {
  return days.map(({ date, entries }) => {
    const average = getAverage(entries, rating);

    return {
      value: average === null ? undefined : getPlotValue(average, RATING_SCALES[rating].maximum),
      isDrop: drops.some((drop) => drop.date === date && drop.metric === rating),
    };
  });
}

function buildLine({ color, thickness, dashPattern }: ChartSeries, points: PlotPoint[]): DataSet {
  const isDense = points.length > PERIODS.week.dayCount;

  return {
    data: points.map(({ value, isDrop }) =>
      isDrop ? { value, dataPointColor: colors.danger, dataPointRadius: DROP_RADIUS } : { value },
    ),
    color: colors[color],
    thickness: isDense ? thickness * 0.8 : thickness,
    strokeDashArray: dashPattern,
    dataPointsColor: colors[color],
    dataPointsRadius: isDense ? thickness : thickness * 1.5,
  };
}

function buildDropHighlights(points: PlotPoint[]): DataSet {
  return {
    data: points.map(({ value, isDrop }) => ({ value: isDrop ? value : undefined })),
    color: "transparent",
    dataPointsColor: colors.dangerBorder,
    dataPointsRadius: DROP_HIGHLIGHT_RADIUS,
  };
}

/** Returns the data sets in drawing order, which puts performance on top. */
export function buildDataSets(days: PeriodDay[], drops: Drop[]): DataSet[] {
  return CHART_SERIES.flatMap((series) => {
    const points = listPlotPoints(days, drops, series.rating);
    return [buildLine(series, points), buildDropHighlights(points)];
  })
    .filter(({ data }) => data.some(({ value }) => value !== undefined)) // gifted-charts plots an all-gap set as zeros.
    .reverse();
}
