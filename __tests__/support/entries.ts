import { randomUUID } from "node:crypto";
import { addDays } from "../../utils/dates";
import { TODAY } from "./clock";

export const AUDIO = new Uint8Array([1, 2, 3]);

export const METRICS = {
  sleepQuality: 4,
  sleepHours: null,
  soreness: 2,
  nutrition: 4,
  mentalEnergy: 4,
  performance: 7,
};

/** Stores an analysed entry for the fake API's member. `changes` override any of its fields. */
export function addServerEntry(
  fakeApi,
  { daysAgo = 0, recordedAt = `${addDays(TODAY, -daysAgo)}T10:00:00+00:00`, ...changes } = {},
) {
  const { member } = fakeApi;
  const id = randomUUID();

  member.createEntry(id, { type: "training", sportId: "tennis", recordedAt, durationSec: 48, ...METRICS });
  member.storeAudio(id, AUDIO);
  member.advanceAnalysis(id);
  member.advanceAnalysis(id);
  return member.updateEntry(id, changes);
}
