import { describe, expect, it, vi } from "vitest";
import { createUser } from "../support/factories.ts";
import { createClient, startTestServer } from "../support/server.ts";

const server = await startTestServer();
const client = createClient(server);

describe("public routes", () => {
  it("reports a healthy database", async () => {
    const response = await client.get("/health");

    expect(response).toMatchObject({ status: 200, body: { database: "ok" } });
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
});
