import { expect, it } from "vitest";
import { DEFAULT_NOW } from "../support/clock.ts";
import { APPLICATION_INPUT, createApplicant, createMember, createUser, fetchAccount } from "../support/factories.ts";
import { runOperator } from "../support/operator.ts";
import { startTestServer } from "../support/server.ts";

const server = await startTestServer();

it("makes a submitted application pending", async () => {
  const user = await createUser(server);

  const response = await user.client.post("/applications").send(APPLICATION_INPUT);

  expect(response.body).toMatchObject({
    userId: user.id,
    sport: "tennis",
    status: "pending",
    submittedAt: DEFAULT_NOW,
  });
  expect((await fetchAccount(user)).application).toEqual(response.body);
});

it("copies the name and level to the user, and leaves the primary sport to onboarding", async () => {
  const applicant = await createApplicant(server);

  const { user } = await fetchAccount(applicant);

  expect(user).toMatchObject({ displayName: "Test Applicant", level: "amateur", primarySport: null });
});

it("replaces a rejected application with a pending one", async () => {
  const applicant = await createApplicant(server);
  await runOperator(server, `reject-application ${applicant.email}`);

  await applicant.client.post("/applications").send({ ...APPLICATION_INPUT, sport: "judo" });

  expect((await fetchAccount(applicant)).application).toMatchObject({ sport: "judo", status: "pending" });
});

it("refuses an application from a member", async () => {
  const { client } = await createMember(server);

  const response = await client.post("/applications").send(APPLICATION_INPUT);

  expect(response).toMatchObject({ status: 409, body: { code: "already_member" } });
});

it.each([
  [0, 400],
  [300, 200],
  [301, 400],
])("answers a motivation of %i characters with %i", async (length, expectedStatus) => {
  const { client } = await createUser(server);

  const response = await client.post("/applications").send({ ...APPLICATION_INPUT, motivation: "é".repeat(length) });

  expect(response.status).toBe(expectedStatus);
});
