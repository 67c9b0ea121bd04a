import { readTopicClauses } from "./topicClauses.ts";
import { trainBoundaryModel } from "./trainBoundaryModel.ts";
import { writeModel } from "./trainModel.ts";
import { trainSafetyModel } from "./trainSafetyModel.ts";
import { trainTopicModel } from "./trainTopicModel.ts";

const CLASSIFIER_DIRECTORY = new URL("../src/features/analysis/classifier/", import.meta.url);

const clauses = readTopicClauses();

writeModel(new URL("boundaries.model.json", CLASSIFIER_DIRECTORY), trainBoundaryModel(clauses));
writeModel(new URL("topics.model.json", CLASSIFIER_DIRECTORY), trainTopicModel(clauses));
console.log(`Trained the boundary and topic models on ${clauses.length} clauses.`);

trainSafetyModel();
console.log("Trained the safety model.");
