import { expect, it } from "vitest";
import { DAY_MS } from "../../src/clock.ts";
import { createUser } from "../support/factories.ts";
import { createClient, startTestServer } from "../support/server.ts";

const server = await startTestServer();

it.each([undefined, "unknown"])("refuses the session token %s", async (sessionToken) => {
  const response = await createClient(server, sessionToken).get("/me");

  expect(response).toMatchObject({ status: 401, body: { code: "unauthenticated" } });
});

it("expires a session after 90 days without use", async () => {
  const { client } = await createUser(server);
  server.clock.advanceTime(90 * DAY_MS);

  const response = await client.get("/me");

  expect(response.status).toBe(401);
});

it("extends a session that is in use", async () => {
  const { client } = await createUser(server);
  server.clock.advanceTime(89 * DAY_MS);
  await client.get("/me").expect(200);
  server.clock.advanceTime(89 * DAY_MS);

  const response = await client.get("/me");

  expect(response.status).toBe(200);
});

it("signs out of the current session only", async () => {
  const firstPhone = await createUser(server);
  const secondPhone = await createUser(server, { email: firstPhone.email });

  await firstPhone.client.delete("/auth/session").expect(204);

  expect((await firstPhone.client.get("/me")).status).toBe(401);
  expect((await secondPhone.client.get("/me")).status).toBe(200);
});

it("refuses a provider that has no settings", async () => {
  const response = await createClient(server).post("/auth/token").send({ provider: "google", identityToken: "token" });

  expect(response).toMatchObject({ status: 400, body: { code: "provider_disabled" } });
});
