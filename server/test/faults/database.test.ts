import { randomUUID } from "node:crypto";
import { describe, expect, it, onTestFinished } from "vitest";
import { HOUR_MS } from "../../src/clock.ts";
import { cohorts } from "../../src/database/schema/membership.ts";
import { runCleanup } from "../../src/worker/cleanup.ts";
import { startWorker } from "../../src/worker/worker.ts";
import { generateDatabaseUrl } from "../support/database.ts";
import {
  createInviteCodes,
  createMember,
  createRecordedEntry,
  createUploadedEntry,
  createUser,
  editTranscript,
  fetchAccount,
  fetchChanges,
  fetchEntry,
  generateEmail,
  putEntry,
  redeemCode,
  uploadAudio,
} from "../support/factories.ts";
import { runBeforeNextCall } from "../support/interleaving.ts";
import { listAudioKeys, runDueJobs, startTestServer, waitForEmptyQueue } from "../support/server.ts";
import { startTcpProxy } from "../support/tcpProxy.ts";
import { waitUntil } from "../support/waiting.ts";

const DEFAULT_MYSQL_PORT = 3306;

const proxy = await startTcpProxy(generateDatabaseUrl(), DEFAULT_MYSQL_PORT);
const server = await startTestServer({}, proxy.url);

/** Repeats a request while it gets a 503, as the app does. Each attempt loses the database one reply later. */
async function retryThroughOutages(sendRequest) {
  for (let replyCount = 0; ; replyCount += 1) {
    proxy.scheduleOutage(replyCount);
    const response = await sendRequest();
    proxy.endOutage();

    if (response.status !== 503) return response;
  }
}

describe.each([
  ["GET /health", (client) => client.get("/health")],
  ["GET /me", (client) => client.get("/me")],
  ["POST /auth/email", (client) => client.post("/auth/email").send({ email: generateEmail() })],
])("%s", (_route, sendRequest) => {
  it("returns 503 during an outage", async () => {
    const { client } = await createUser(server);
    proxy.startOutage();

    const response = await sendRequest(client);

    expect(response).toMatchObject({ status: 503, body: { code: "service_unavailable" } });
  });

  it("succeeds after an outage, without a restart", async () => {
    const { client } = await createUser(server);

    const response = await retryThroughOutages(() => sendRequest(client));

    expect(response.ok).toBe(true);
  });
});

describe("a write that loses the database at each of its statements in turn", () => {
  it("creates one entry", async () => {
    const member = await createMember(server);
    const id = randomUUID();

    const response = await retryThroughOutages(() => putEntry(server, member, {}, id));

    expect(response.body).toMatchObject({ id, revision: 1 });
  });

  it("stores one recording and analyses it", async () => {
    const member = await createMember(server);
    const { id } = await createRecordedEntry(server, member);

    const response = await retryThroughOutages(() => uploadAudio(member, id));
    server.clock.advanceTime(HOUR_MS);
    await runCleanup(server);
    await runDueJobs(server);

    expect(response.status).toBe(200);
    expect(await listAudioKeys(server)).toHaveLength(1);
    expect((await fetchEntry(member, id)).status).toBe("analysed");
  });

  it("applies a transcript edit once", async () => {
    const member = await createMember(server);
    const { id, revision } = await createUploadedEntry(server, member);

    const response = await retryThroughOutages(() => editTranscript(member, id, "A good day."));

    expect(response.body).toMatchObject({ transcript: "A good day.", revision: revision + 1 });
  });

  it("deletes an entry with its audio and active day", async () => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);

    const response = await retryThroughOutages(() => member.client.delete(`/entries/${id}`));
    await runCleanup(server);

    expect(response.status).toBe(204);
    expect(await fetchChanges(member)).toMatchObject({ entries: [], deletedIds: [id] });
    expect(await listAudioKeys(server)).toEqual([]);
    expect((await fetchAccount(member)).progress.activeDayCount).toBe(0);
  });

  it("uses one cohort seat and one founding number", async () => {
    const user = await createUser(server);
    const [code] = await createInviteCodes(server);

    const response = await retryThroughOutages(() => redeemCode(user, code));

    expect(response.body).toMatchObject({ foundingNumber: 1 });
    expect(await server.database.select().from(cohorts)).toMatchObject([{ redeemedCount: 1 }]);
  });
});

it("finishes a job whose worker lost the database before it could store the result", async () => {
  const member = await createMember(server);
  const { id } = await createUploadedEntry(server, member);
  runBeforeNextCall(server.analyser, "analyseEntry", proxy.startOutage);
  onTestFinished(startWorker(server, 1).stopWorker);
  await waitUntil(() => server.logLines.join().includes("job queue is unavailable"));

  proxy.endOutage();
  server.clock.advanceTime(HOUR_MS);
  await waitForEmptyQueue(server);

  expect((await fetchEntry(member, id)).status).toBe("analysed");
});
