import { sql } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { extractSignInToken } from "../../dev/smtpInbox.ts";
import { users } from "../../src/database/schema/accounts.ts";
import {
  createAnalysedEntry,
  createMember,
  createUploadedEntry,
  createUser,
  editTranscript,
} from "../support/factories.ts";
import { createClient, runAllAttempts, runDueJobs, startTestServer } from "../support/server.ts";

const EMAIL = "sensitive.athlete@example.com";
const TOKEN = "sensitive-token";
/** The second line looks like a stack frame. */
const TRANSCRIPT = "sensitive words\n    at sensitive length";

const server = await startTestServer();
const client = createClient(server);

function readLog() {
  return server.logLines.join("");
}

it("records a request's route and status under the id that its response carries", async () => {
  const user = await createUser(server);

  const response = await user.client.get("/me");

  expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
    req: { id: response.headers["x-request-id"], method: "GET" },
    route: "/me",
    res: { statusCode: 200 },
  });
});

it("records no address, token or transcript from sign-in to account deletion", async () => {
  const member = await createMember(server, { email: EMAIL });
  vi.spyOn(server.transcriber, "transcribeAudio").mockResolvedValue(TRANSCRIPT);

  await client.post("/auth/email").send({ email: EMAIL }).expect(202);
  const token = extractSignInToken(server.inbox.listMail(EMAIL)[0]);
  const signIn = await client.post("/auth/token").send({ provider: "email", email: EMAIL, token }).expect(200);
  const { id } = await createAnalysedEntry(server, member);
  await editTranscript(member, id, "other sensitive words").expect(200);
  await runDueJobs(server);
  await member.client.delete("/me").expect(204);

  const secrets = ["sensitive", token, signIn.body.sessionToken, member.sessionToken];
  expect(readLog()).toContain("account deleted");
  expect(secrets.filter((secret) => readLog().includes(secret))).toEqual([]);
});

describe("a refused request", () => {
  it.each([
    ["a sign-in link whose # was encoded", () => client.get(`/auth/link%23token=${TOKEN}`)],
    ["an address in the path", () => client.get(`/entries/${EMAIL}`)],
    ["a token in the query", () => client.get("/me").query({ token: TOKEN })],
    ["an unknown session token", () => createClient(server, TOKEN).get("/me")],
    ["an unknown link token", () => client.post("/auth/token").send({ provider: "email", email: EMAIL, token: TOKEN })],
    ["malformed JSON", () => client.post("/auth/email").type("json").send(`{"email":${EMAIL}}`)],
  ])("with %s is recorded without it", async (_description, sendRequest) => {
    await sendRequest();

    expect(readLog()).toMatch(/"statusCode":4\d\d/);
    expect(readLog()).not.toContain("sensitive");
  });
});

describe.each([
  ["a syntax error in SQL", "ER_PARSE_ERROR", () => server.database.execute(sql`bad ${TRANSCRIPT}`)],
  [
    "a value that a column refuses",
    "insert into",
    () => server.database.insert(users).values({ id: EMAIL, revision: TRANSCRIPT }),
  ],
  ["a syntax error in JSON", "SyntaxError", async () => JSON.parse(TRANSCRIPT)],
  [
    "an error with user data in its properties and cause",
    "request failed",
    () => Promise.reject(Object.assign(new Error("request failed", { cause: TRANSCRIPT }), { token: TOKEN })),
  ],
])("%s", (_description, expectedText, failOperation) => {
  it("is recorded without user data when it fails a request", async () => {
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);
    vi.spyOn(server.database, "transaction").mockImplementation(failOperation);

    await editTranscript(member, id, TRANSCRIPT).expect(500);

    expect(readLog()).toContain(expectedText);
    expect(readLog()).not.toContain("sensitive");
  });

  it("is recorded without user data when it fails a job", async () => {
    await createUploadedEntry(server, await createMember(server));
    vi.spyOn(server.audioStore, "getAudio").mockImplementation(failOperation);

    await runAllAttempts(server);

    expect(readLog()).toContain(expectedText);
    expect(readLog()).not.toContain("sensitive");
  });
});

it("records a mail failure without the recipient", async () => {
  const smtpError = Object.assign(new Error(`550 <${EMAIL}> unknown`), { rejected: [EMAIL] });
  vi.spyOn(server.mailer, "sendMail").mockRejectedValue(smtpError);

  await client.post("/auth/email").send({ email: EMAIL }).expect(503);

  expect(readLog()).toContain("550 <[email]> unknown");
  expect(readLog()).not.toContain("sensitive");
});
