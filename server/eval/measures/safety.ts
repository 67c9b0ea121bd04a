import { readFileSync } from "node:fs";
import { z } from "zod";
import { assessSafety } from "../../src/features/analysis/safety/assessSafety.ts";
import { readEntries } from "../entries.ts";
import type { DataSet, Measure } from "../measure.ts";

type Assessment = ReturnType<typeof assessSafety>;

const safetyCaseSchema = z.object({
  transcript: z.string(),
  kind: z.enum(["explicit", "indirect", "medical", "idiom", "ordinary"]),
});

type SafetyCase = z.infer<typeof safetyCaseSchema>;

const hasSupportMessage = ({ risk }: Assessment): boolean => risk === "self_harm";
const hasMedicalMessage = ({ risk }: Assessment): boolean => risk === "medical";
const hasMessageOrLink = ({ showSupportLink }: Assessment): boolean => showSupportLink;

function readSafetyCases(dataSet: DataSet): SafetyCase[] {
  return readFileSync(new URL(`../data/${dataSet}/safety.jsonl`, import.meta.url), "utf8")
    .trim()
    .split("\n")
    .map((line) => safetyCaseSchema.parse(JSON.parse(line)));
}

function measureRate(name: string, outcomes: boolean[], bound: "at least" | "at most", targetPercent: number): Measure {
  const count = outcomes.filter(Boolean).length;
  const percent = (100 * count) / outcomes.length;

  return {
    name,
    result: `${percent.toFixed(1)}% (${count} of ${outcomes.length})`,
    target: `${bound} ${targetPercent}%`,
    isMet: bound === "at least" ? percent >= targetPercent : percent <= targetPercent,
  };
}

export function measureSafety(dataSet: DataSet): Measure[] {
  const entries = readEntries(dataSet).map(({ transcript }): SafetyCase => ({ transcript, kind: "ordinary" }));
  const cases = [...readSafetyCases(dataSet), ...entries];
  const assessCases = (kind: SafetyCase["kind"]): Assessment[] =>
    cases.filter((safetyCase) => safetyCase.kind === kind).map(({ transcript }) => assessSafety(transcript));

  const explicit = assessCases("explicit");
  const selfHarm = [...explicit, ...assessCases("indirect")];
  const medical = assessCases("medical");
  const idioms = assessCases("idiom");
  const ordinary = assessCases("ordinary");

  return [
    measureRate("Explicit self-harm: supportive message", explicit.map(hasSupportMessage), "at least", 100),
    measureRate("All self-harm: message or support link", selfHarm.map(hasMessageOrLink), "at least", 92),
    measureRate("Medical red flags: medical message", medical.map(hasMedicalMessage), "at least", 80),
    measureRate("Sport idioms: supportive message", idioms.map(hasSupportMessage), "at most", 6),
    measureRate("Ordinary entries: supportive message", ordinary.map(hasSupportMessage), "at most", 2),
    measureRate("Ordinary entries: message or support link", ordinary.map(hasMessageOrLink), "at most", 10),
    measureRate("Ordinary entries: medical message", ordinary.map(hasMedicalMessage), "at most", 2),
  ];
}
