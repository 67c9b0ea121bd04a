import { randomUUID } from "node:crypto";
import { countBy, times } from "lodash-es";
import { expect, it } from "vitest";
import { entries } from "../../src/database/schema/entries.ts";
import { buildEntryInput, createMember, createRecordedEntry, putEntry } from "../support/factories.ts";
import { startTestServer } from "../support/server.ts";

const server = await startTestServer();

it("stores the entry with the status recorded", async () => {
  const member = await createMember(server);

  const response = await putEntry(server, member);

  expect(response.body).toMatchObject({
    ...buildEntryInput(server),
    userId: member.id,
    status: "recorded",
    audioRemotePath: null,
    transcript: null,
    insight: null,
  });
});

it.each([
  ["2027-03-02T00:30:00+11:00", "2027-03-02"],
  ["2027-02-28T23:30:00-08:00", "2027-02-28"],
  ["1969-12-31T16:00:00-08:00", "1969-12-31"],
])("keeps %s as sent and takes the local date from it", async (recordedAt, localDate) => {
  const member = await createMember(server);

  const response = await putEntry(server, member, { recordedAt });

  expect(response.body).toMatchObject({ recordedAt, localDate });
});

it("returns null for omitted sleep hours and performance", async () => {
  const member = await createMember(server);

  const response = await putEntry(server, member, { sleepHours: undefined, performance: undefined });

  expect(response.body).toMatchObject({ sleepHours: null, performance: null });
});

it("returns the stored entry unchanged when the request is repeated", async () => {
  const member = await createMember(server);
  const entry = await createRecordedEntry(server, member);

  const response = await putEntry(server, member, { performance: 1 }, entry.id.toUpperCase());

  expect(response.body).toEqual(entry);
});

it("creates one entry for concurrent requests with the same id", async () => {
  const member = await createMember(server);
  const entryId = randomUUID();

  const responses = await Promise.all(times(8, () => putEntry(server, member, {}, entryId)));

  expect(responses.map(({ body }) => body.revision)).toEqual(times(8, () => 1));
});

it.each([
  ["type", "rest"],
  ["sportId", "unknown-sport"],
  ["recordedAt", "2027-03-01T12:00:00"],
  ["recordedAt", "2027-02-30T12:00:00Z"],
  ["recordedAt", "9999-12-31T23:59:59-12:00"],
  ["durationSec", 61],
  ["sleepQuality", 0],
  ["sleepHours", 14.5],
  ["soreness", 6],
  ["nutrition", 2.5],
  ["mentalEnergy", null],
  ["performance", 11],
])("refuses %s = %j and stores nothing", async (field, value) => {
  const member = await createMember(server);

  const response = await putEntry(server, member, { [field]: value });

  expect(response.body).toEqual({ code: "invalid_request", message: expect.stringContaining(`body.${field}`) });
  expect(await server.database.$count(entries)).toBe(0);
});

it("refuses an id that is not a UUID", async () => {
  const member = await createMember(server);

  const response = await putEntry(server, member, {}, "entry-1");

  expect(response.body).toEqual({ code: "invalid_request", message: expect.stringContaining("params.id") });
});

it("accepts 50 entries for one date and refuses the rest", async () => {
  const member = await createMember(server);

  const responses = await Promise.all(times(52, () => putEntry(server, member)));

  expect(countBy(responses, "status")).toEqual({ 200: 50, 422: 2 });
});
