export const PLOT_HEIGHT = 148;

/** The space between the plot's edge and its first or last day, which fits a drop's highlight. */
export const PLOT_INSET = 12;

export function getDaySpacing(plotWidth: number, dayCount: number): number {
  return (plotWidth - 2 * PLOT_INSET) / (dayCount - 1);
}

/** Returns the distance of a day from the plot's left edge. */
export function getDayOffset(plotWidth: number, dayCount: number, dayIndex: number): number {
  return PLOT_INSET + dayIndex * getDaySpacing(plotWidth, dayCount);
}
