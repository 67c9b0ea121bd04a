import { Option, program } from "commander";
import { DATA_SETS, type DataSet, type MeasureGroup } from "./measure.ts";
import { measureSafety } from "./measures/safety.ts";
import { measureSuggestions } from "./measures/suggestions.ts";
import { measureTopics } from "./measures/topics.ts";

const MEASURE_GROUPS: Record<string, MeasureGroup> = {
  topics: measureTopics,
  safety: measureSafety,
  suggestions: measureSuggestions,
};

const { dataSet, group } = program
  .description("Prints the analyser's aggregate figures beside their targets.")
  .addOption(new Option("--data-set <name>", "the cases to measure").choices(DATA_SETS).default("test"))
  .addOption(new Option("--group <name>", "run one group of measures").choices(Object.keys(MEASURE_GROUPS)))
  .parse()
  .opts<{ dataSet: DataSet; group?: string }>();

for (const [groupName, runMeasures] of Object.entries(MEASURE_GROUPS)) {
  if (group !== undefined && group !== groupName) continue;

  console.log(`\n${groupName} (${dataSet} set)`);
  for (const { name, result, target, isMet } of await runMeasures(dataSet)) {
    console.log(`  ${isMet ? "met   " : "MISSED"}  ${name}: ${result}; target: ${target}`);
  }
}
