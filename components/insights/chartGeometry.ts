export const PLOT_HEIGHT = 148;

/** The space around the outermost points, which fits a drop's highlight. */
export const PLOT_INSET = 12;

/** The plot value of a scale's best rating. */
export const MAX_PLOT_VALUE = PLOT_INSET + PLOT_HEIGHT;

/** Returns a rating's height above the chart's bottom edge, so that the 1-10 and 1-5 scales share both their ends. */
export function getPlotValue(rating: number, scaleMaximum: number): number {
  return PLOT_INSET + (PLOT_HEIGHT * (rating - 1)) / (scaleMaximum - 1);
}

export function getDaySpacing(plotWidth: number, dayCount: number): number {
  return (plotWidth - 2 * PLOT_INSET) / (dayCount - 1);
}

/** Returns the distance of a day from the plot's left edge. */
export function getDayOffset(plotWidth: number, dayCount: number, dayIndex: number): number {
  return PLOT_INSET + dayIndex * getDaySpacing(plotWidth, dayCount);
}
