import { addDays } from "../../src/clock.ts";
import { createMember, createUploadedEntry, editTranscript, fetchEntry } from "../support/factories.ts";
import { runDueJobs, type TestServer } from "../support/server.ts";

/** Creates a member, with shorthands for logging entries by date and reading their syntheses over HTTP. */
export async function createJournalClient(server: TestServer, timezone = "UTC") {
  const member = await createMember(server, { timezone });
  const { client } = member;

  function logEntry(date: string, overrides = {}) {
    return createUploadedEntry(server, member, { recordedAt: `${date}T09:00:00Z`, ...overrides });
  }

  async function logDays(startDate: string, dayCount: number, overrides = {}) {
    const entries = [];
    for (let index = 0; index < dayCount; index += 1) {
      entries.push(await logEntry(addDays(startDate, index), overrides));
    }

    return entries;
  }

  async function logSpokenEntry(date: string, transcript: string, overrides = {}) {
    const { id } = await logEntry(date, overrides);
    await editTranscript(member, id, transcript).expect(200);
    await runDueJobs(server);

    return fetchEntry(member, id);
  }

  async function requestSynthesis(period: string) {
    return (await client.post("/syntheses").query({ period }).expect(200)).body.synthesis;
  }

  async function fetchPage(before?: string) {
    return (await client.get("/syntheses").query({ before }).expect(200)).body;
  }

  return { member, client, logEntry, logDays, logSpokenEntry, requestSynthesis, fetchPage };
}
