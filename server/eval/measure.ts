/** "held-out" is the development set without the entries that the models are trained on. */
export const DATA_SETS = ["development", "held-out", "test"] as const;

export type DataSet = (typeof DATA_SETS)[number];

/** One row of the report. */
export type Measure = {
  name: string;
  result: string;
  target: string;
  isMet: boolean;
};

/** Each file under eval/measures/ exports one of these. It returns aggregate figures and prints no case. */
export type MeasureGroup = (dataSet: DataSet) => Measure[] | Promise<Measure[]>;

export function measureRate(
  name: string,
  outcomes: boolean[],
  bound: "at least" | "at most",
  targetPercent: number,
): Measure {
  const count = outcomes.filter(Boolean).length;
  const percent = (100 * count) / outcomes.length;

  return {
    name,
    result: `${percent.toFixed(1)}% (${count} of ${outcomes.length})`,
    target: `${bound} ${targetPercent}%`,
    isMet: bound === "at least" ? percent >= targetPercent : percent <= targetPercent,
  };
}
