import minBy from "lodash/minBy";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { Drop } from "../../api/types";
import { colors, radii, spacing } from "../../constants/theme";
import { hasEntries, type PeriodDay } from "../../utils/periodStatistics";
import { Divider } from "../ui/Divider";
import { getDayOffset, PLOT_HEIGHT } from "./chartGeometry";
import { ChartLines } from "./ChartLines";
import { DateAxis } from "./DateAxis";
import { describeChart } from "./insightsText";
import { VALUE_AXIS_WIDTH, ValueAxis } from "./ValueAxis";

/** From the screen's edge to the plot: the gutter, the card's border and padding, and a value axis. */
const PLOT_MARGIN = spacing.gutter + 1 + spacing.lg + VALUE_AXIS_WIDTH;
const DRAG_THRESHOLD = 8;
const CURSOR_WIDTH = 12;

type TrendChartProps = {
  days: PeriodDay[];
  drops: Drop[];
  selectedDay: PeriodDay | undefined;
  onSelectDay: (day: PeriodDay) => void;
};

export function TrendChart({ days, drops, selectedDay, onSelectDay }: TrendChartProps): ReactElement {
  const plotWidth = useWindowDimensions().width - 2 * PLOT_MARGIN;
  const getOffset = (day: PeriodDay): number => getDayOffset(plotWidth, days.length, days.indexOf(day));

  function selectNearestDay({ x }: { x: number }): void {
    const nearestDay = minBy(days.filter(hasEntries), (day) => Math.abs(getOffset(day) - x));
    if (nearestDay && nearestDay !== selectedDay) {
      onSelectDay(nearestDay);
    }
  }

  // A vertical drag is left to the screen's scroll view.
  const drag = Gesture.Pan().runOnJS(true).activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]).onUpdate(selectNearestDay);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectNearestDay).withTestId("chart-tap");

  return (
    <View accessible role="img" aria-label={describeChart(days, drops)} style={styles.chart}>
      <ValueAxis values={[10, 1]} color="accent" align="left" />
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View collapsable={false} style={{ width: plotWidth }}>
          <View style={styles.grid}>
            <Divider />
            <Divider />
            <Divider />
          </View>
          {selectedDay && <View style={[styles.cursor, { left: getOffset(selectedDay) - CURSOR_WIDTH / 2 }]} />}
          <ChartLines days={days} drops={drops} width={plotWidth} />
          <DateAxis days={days} drops={drops} width={plotWidth} />
        </View>
      </GestureDetector>
      <ValueAxis values={[5, 3, 1]} color="textTertiary" align="right" />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", paddingTop: spacing.sm },
  grid: { justifyContent: "space-between", height: PLOT_HEIGHT },
  cursor: {
    position: "absolute",
    top: -spacing.sm,
    width: CURSOR_WIDTH,
    height: PLOT_HEIGHT + 2 * spacing.sm,
    backgroundColor: colors.accentHighlight,
    borderRadius: radii.round,
  },
});
