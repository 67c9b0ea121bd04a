import type { Analyser, Analysis, AnalysisInput } from "../src/features/analysis/analyser.ts";

export class FakeAnalyser implements Analyser {
  analyseEntry({ sport, type, metrics }: AnalysisInput): Promise<Analysis> {
    const nextSession = `${sport.terms.modifier} ${sport.terms.training}`;

    return Promise.resolve({
      summary: `Sample summary of a ${type} entry`,
      learning: "This is a sample learning.",
      suggestions: [
        { text: `Pick one cue for your next ${nextSession}.`, evidence: `Mental energy ${metrics.mentalEnergy} of 5` },
        { text: `Get an early night before your next ${nextSession}.`, evidence: `Sleep ${metrics.sleepQuality} of 5` },
      ],
      topics: [],
      model: "fake",
    });
  }
}
