import { expect, it } from "@jest/globals";
import * as fc from "fast-check";
import { AUDIO } from "../support/entries";
import { getEntries, getEntry, restartJournal, runTimers, saveEntry, startMemberJournal } from "../support/journal";
import { setAirplaneMode } from "../support/phone";

const FAULTS = [
  null,
  { type: "delay", delayMs: 1_000 },
  { type: "delay", delayMs: 20_000 },
  { type: "lostResponse" },
  { type: "offline" },
  { type: "refusal", status: 503, code: "service_unavailable" },
];
const OPERATION_IDS = [undefined, "createEntry", "uploadAudio", "editTranscript", "deleteEntry", "listEntryChanges"];

const stepArbitrary = fc.record({
  action: fc.constantFrom("save", "edit", "delete", "retry", "restart", "setFault", "setAirplaneMode", "wait"),
  entryIndex: fc.nat(20),
  fault: fc.constantFrom(...FAULTS),
  operationId: fc.constantFrom(...OPERATION_IDS),
  isEnabled: fc.boolean(),
  durationMs: fc.constantFrom(0, 500, 6_000, 200_000),
});

/** `expectedEdits` maps the id of each entry that should exist to its last edited transcript, or to null. */
async function applyStep(scenario, step, stepIndex) {
  const { journal, expectedEdits } = scenario;
  const entry = getEntry(journal, [...expectedEdits.keys()][step.entryIndex % expectedEdits.size]);

  if (step.action === "save") {
    expectedEdits.set(await saveEntry(journal), null);
  } else if (step.action === "edit" && entry?.transcript) {
    expectedEdits.set(entry.id, `Edit ${stepIndex}`);
    await journal.editTranscript(entry.id, `Edit ${stepIndex}`);
  } else if (step.action === "delete" && entry) {
    expectedEdits.delete(entry.id);
    await journal.deleteEntry(entry);
  } else if (step.action === "retry" && entry) {
    await journal.retryEntry(entry.id);
  } else if (step.action === "restart") {
    scenario.journal = await restartJournal(journal);
  } else if (step.action === "setFault") {
    journal.fakeApi.setFault(step.fault, step.operationId);
  } else if (step.action === "setAirplaneMode") {
    setAirplaneMode(journal.phone, step.isEnabled);
  }

  await runTimers(step.durationMs);
}

function summarizeEntries(entries) {
  return [...entries]
    .map(({ id, status, transcript, transcriptEdited }) => [id, status, transcriptEdited ? transcript : null])
    .sort();
}

it("ends with phone and server equal, and nothing lost or duplicated, after any sequence of changes and faults", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: "max" }),
    async (steps) => {
      const scenario = { journal: await startMemberJournal(), expectedEdits: new Map() };
      const { phone, fakeApi } = scenario.journal;

      for (const [stepIndex, step] of steps.entries()) {
        await applyStep(scenario, step, stepIndex);
      }
      setAirplaneMode(phone, false);
      await runTimers(600_000);

      const expectedEntries = [...scenario.expectedEdits].map(([id, edit]) => [id, "analysed", edit]).sort();
      expect(summarizeEntries(getEntries(scenario.journal))).toEqual(expectedEntries);
      expect(summarizeEntries(fakeApi.member.entries.values())).toEqual(expectedEntries);
      expect([...fakeApi.member.audio].sort()).toEqual(expectedEntries.map(([id]) => [id, AUDIO]));
      expect(phone.audioFileStore.files.size).toBe(expectedEntries.length);
    },
  );

  await fc.assert(property, { seed: 20270109, numRuns: 100 });
});
