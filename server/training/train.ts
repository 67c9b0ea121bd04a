import { extractFeatures } from "../src/features/analysis/classifier/features.ts";
import { readTopicClauses } from "./topicClauses.ts";
import { trainModel, writeModel } from "./trainModel.ts";

const CLASSIFIER_DIRECTORY = new URL("../src/features/analysis/classifier/", import.meta.url);

const examples = readTopicClauses().map(({ text, label }) => ({ features: extractFeatures(text), label }));
writeModel(new URL("topics.model.json", CLASSIFIER_DIRECTORY), trainModel(examples));
