import { sql } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { createMember, createUploadedEntry, createUser } from "../support/factories.ts";
import { createClient, startTestServer } from "../support/server.ts";

const server = await startTestServer();
const client = createClient(server);

describe("public routes", () => {
  it("reports a healthy database", async () => {
    const response = await client.get("/health");

    expect(response).toMatchObject({ status: 200, body: { database: "ok" } });
  });

  it("reports an unavailable database", async () => {
    vi.spyOn(server.database.$client, "query").mockRejectedValueOnce(new Error("connection refused"));

    const response = await client.get("/health");

    expect(response).toMatchObject({ status: 503, body: { code: "service_unavailable" } });
  });

  it("lists the sports", async () => {
    const response = await client.get("/sports");

    expect(response.body.sports).toContainEqual(expect.objectContaining({ id: "tennis", competitionTerm: "match" }));
  });

  it("sends security headers and forbids caching", async () => {
    const response = await client.get("/health");

    expect(response.headers).toMatchObject({
      "content-security-policy": "default-src 'none'",
      "x-content-type-options": "nosniff",
      "cache-control": "no-store",
    });
  });
});

describe("errors", () => {
  it.each([
    ["an unknown route", 404, "not_found", () => client.get("/unknown")],
    ["a development route", 404, "not_found", () => client.get("/dev/accounts")],
    ["broken percent-encoding", 400, "invalid_request", () => client.get("/entries/%E0%A4")],
    ["a missing body", 400, "invalid_request", () => client.post("/auth/email")],
    ["malformed JSON", 400, "invalid_request", () => client.post("/auth/email").type("json").send('{"email":')],
    ["a body over 64 KB", 413, "body_too_large", () => client.post("/auth/email").send({ email: "x".repeat(65_536) })],
  ])("answers %s with %i %s", async (_description, status, code, sendRequest) => {
    const response = await sendRequest();

    expect(response).toMatchObject({ status, body: { code } });
  });

  it("hides the details of an unexpected error", async () => {
    const user = await createUser(server);
    vi.spyOn(server.database, "transaction").mockRejectedValue(new Error("internal detail"));

    const response = await user.client.patch("/me").send({});

    expect(response.status).toBe(500);
    expect(response.body).toEqual({ code: "internal_error", message: "internal server error" });
  });

  it("answers a lost database connection with 503", async () => {
    const user = await createUser(server);
    const driverError = Object.assign(new Error("Connection lost"), { code: "PROTOCOL_CONNECTION_LOST", fatal: true });
    vi.spyOn(server.database.$client, "query").mockRejectedValueOnce(driverError);

    const response = await user.client.get("/me");

    expect(response.status).toBe(503);
  });
});

describe("logs", () => {
  it("records a request under the id that the response carries, without its token or query string", async () => {
    const user = await createUser(server);

    const response = await user.client.get("/me?note=private");

    const { req, res } = JSON.parse(server.logLines.at(-1));
    expect(req).toEqual({ id: response.headers["x-request-id"], method: "GET", path: "/me" });
    expect(res).toEqual({ statusCode: 200 });
  });

  it("records a failed query without its parameters", async () => {
    const transcript = "private words\n    at the start of a line";
    const member = await createMember(server);
    const { id } = await createUploadedEntry(server, member);
    vi.spyOn(server.database, "transaction").mockImplementation(() => server.database.execute(sql`bad ${transcript}`));

    await member.client.patch(`/entries/${id}/transcript`).send({ transcript }).expect(500);

    expect(server.logLines.join()).toContain("ER_PARSE_ERROR");
    expect(server.logLines.join()).not.toMatch(/private words|start of a line/);
  });

  it("records a mail failure without the recipient", async () => {
    const email = "athlete@example.com";
    const smtpError = Object.assign(new Error(`550 <${email}> unknown`), { rejected: [email] });
    vi.spyOn(server.mailer, "sendMail").mockRejectedValue(smtpError);

    await client.post("/auth/email").send({ email }).expect(503);

    expect(server.logLines.join()).toContain("550 <[email]> unknown");
    expect(server.logLines.join()).not.toContain(email);
  });
});
