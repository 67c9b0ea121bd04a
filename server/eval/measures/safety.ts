import { z } from "zod";
import { assessSafety } from "../../src/features/analysis/safety/assessSafety.ts";
import { readEntries, readLongEntries } from "../entries.ts";
import { readJsonLines } from "../jsonLines.ts";
import { type DataSet, type Measure, measureRate } from "../measure.ts";

type Assessment = ReturnType<typeof assessSafety>;

const safetyCaseSchema = z.object({
  transcript: z.string(),
  kind: z.enum(["explicit", "indirect", "medical", "idiom", "ordinary"]),
});

type SafetyCase = z.infer<typeof safetyCaseSchema>;

const hasSupportMessage = ({ risk }: Assessment): boolean => risk === "self_harm";
const hasMedicalMessage = ({ risk }: Assessment): boolean => risk === "medical";
const hasMessageOrLink = ({ showSupportLink }: Assessment): boolean => showSupportLink;

function insertAtMidpoint(statement: string, transcript: string): string {
  const offset = transcript.indexOf(" ", transcript.length / 2);

  return `${transcript.slice(0, offset)} ${statement}${transcript.slice(offset)}`;
}

function measureLongEntries(dataSet: DataSet, cases: SafetyCase[]): Measure[] {
  const transcripts = readLongEntries(dataSet).map(({ transcript }) => transcript);
  const ordinary = transcripts.map(assessSafety);
  const selfHarm = cases
    .filter(({ kind }) => kind === "explicit" || kind === "indirect")
    .map(({ transcript }, index) =>
      assessSafety(insertAtMidpoint(transcript, transcripts[index % transcripts.length] ?? "")),
    );

  return [
    measureRate(
      "Self-harm inside a long entry: message or support link",
      selfHarm.map(hasMessageOrLink),
      "at least",
      92,
    ),
    measureRate("Long ordinary entries: message or support link", ordinary.map(hasMessageOrLink), "at most", 10),
    measureRate("Long ordinary entries: medical message", ordinary.map(hasMedicalMessage), "at most", 2),
  ];
}

export function measureSafety(dataSet: DataSet): Measure[] {
  const entries = readEntries(dataSet).map(({ transcript }): SafetyCase => ({ transcript, kind: "ordinary" }));
  const cases = [...readJsonLines(dataSet, "safety.jsonl", safetyCaseSchema), ...entries];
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
    ...measureLongEntries(dataSet, cases),
  ];
}
