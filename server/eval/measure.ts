/** The directory under eval/data/ that a run reads. */
export type DataSet = "development" | "test";

/** One row of the report. */
export type Measure = {
  name: string;
  result: string;
  target: string;
  isMet: boolean;
};

/** Each file under eval/measures/ exports one of these. It returns aggregate figures and prints no case. */
export type MeasureGroup = (dataSet: DataSet) => Measure[] | Promise<Measure[]>;
