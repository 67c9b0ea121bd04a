import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import type { Drop } from "../../api/types";
import type { PeriodDay } from "../../utils/periodStatistics";
import { buildDataSets } from "./chartDataSets";
import { getDaySpacing, MAX_PLOT_VALUE, PLOT_INSET } from "./chartGeometry";

/** gifted-charts draws the maximum value at this distance from its top edge: 1 less than `yAxisExtraHeight`. */
const MAXIMUM_VALUE_OFFSET = PLOT_INSET - 1;

type ChartLinesProps = { days: PeriodDay[]; drops: Drop[]; width: number };

/** Memoised, so that dragging across the days does not redraw the lines. */
export const ChartLines = memo(function ChartLines({ days, drops, width }: ChartLinesProps): ReactElement {
  const dataSets = buildDataSets(days, drops);

  return (
    <View aria-hidden style={styles.lines}>
      <LineChart
        // gifted-charts keeps each set's path in state by index, which is stale when the number of sets changes.
        key={dataSets.length}
        dataSet={dataSets}
        interpolateMissingValues={false}
        extrapolateMissingValues={false}
        maxValue={MAX_PLOT_VALUE}
        width={width}
        height={MAX_PLOT_VALUE}
        spacing={getDaySpacing(width, days.length)}
        initialSpacing={PLOT_INSET}
        endSpacing={PLOT_INSET}
        overflowBottom={0}
        yAxisExtraHeight={PLOT_INSET}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        disableScroll
      />
    </View>
  );
});

const styles = StyleSheet.create({
  lines: { position: "absolute", top: -MAXIMUM_VALUE_OFFSET, left: 0, right: 0, pointerEvents: "none" },
});
