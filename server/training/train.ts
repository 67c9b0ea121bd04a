import { readTopicClauses } from "./topicClauses.ts";
import { trainBoundaryModel } from "./trainBoundaryModel.ts";
import { writeModel } from "./trainModel.ts";
import { trainSafetyModel } from "./trainSafetyModel.ts";
import { trainTopicModel } from "./trainTopicModel.ts";

const ANALYSIS_DIRECTORY = new URL("../src/features/analysis/", import.meta.url);
const TRAINERS_BY_PATH = {
  "classifier/boundaries.model.json": trainBoundaryModel,
  "classifier/topics.model.json": trainTopicModel,
  "safety/safety.model.json": trainSafetyModel,
};

const topicClauses = readTopicClauses();

for (const [path, trainOnClauses] of Object.entries(TRAINERS_BY_PATH)) {
  writeModel(new URL(path, ANALYSIS_DIRECTORY), trainOnClauses(topicClauses));
  console.log(`Wrote ${path}`);
}
