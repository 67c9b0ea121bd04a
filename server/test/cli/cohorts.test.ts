import { expect, it } from "vitest";
import { createMember, createUser, fetchAccount, logActiveDays, redeemCode } from "../support/factories.ts";
import { readOperatorJson, runOperator } from "../support/operator.ts";
import { startTestServer } from "../support/server.ts";

const server = await startTestServer();

async function createCohortWithInvites(inviteCount: number) {
  const { cohortNumber } = await readOperatorJson(server, "create-cohort");
  const invites = await readOperatorJson(server, `create-invites --cohort ${cohortNumber} --count ${inviteCount}`);

  return { cohortNumber, codes: invites.map(({ code }) => code) };
}

it("creates codes that admit an athlete to the cohort", async () => {
  const { cohortNumber, codes } = await createCohortWithInvites(1);

  const response = await redeemCode(await createUser(server), codes[0]);

  expect(response.body.cohortNumber).toBe(cohortNumber);
});

it("creates codes of 8 characters without look-alikes", async () => {
  const { codes } = await createCohortWithInvites(100);

  expect(codes.filter((code) => /^[2-9A-HJKMNP-Z]{8}$/.test(code))).toHaveLength(100);
});

it("refuses the codes of a closed cohort as full", async () => {
  const { cohortNumber, codes } = await createCohortWithInvites(1);
  await runOperator(server, `close-cohort --cohort ${cohortNumber}`);

  const response = await redeemCode(await createUser(server), codes[0]);

  expect(response).toMatchObject({ status: 409, body: { message: "This cohort is full" } });
});

it("creates no codes for a closed cohort", async () => {
  const { cohortNumber } = await readOperatorJson(server, "create-cohort");
  await runOperator(server, `close-cohort --cohort ${cohortNumber}`);

  const result = await runOperator(server, `create-invites --cohort ${cohortNumber}`);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(`Cohort ${cohortNumber} is closed`) });
});

it("lists a cohort's seats and unused codes in a table", async () => {
  const { codes } = await createCohortWithInvites(3);
  await redeemCode(await createUser(server), codes[0]).expect(200);

  const { stdout } = await runOperator(server, "list-cohorts");

  expect(stdout).toMatch(/│ open +│ 1 of 15 +│ 2 +│/);
});

it("lists one cohort's members with their progress", async () => {
  await createMember(server);
  const member = await createMember(server);
  await logActiveDays(server, member, 2);
  const { membership } = await fetchAccount(member);

  const members = await readOperatorJson(server, `list-members --cohort ${membership.cohortNumber}`);

  expect(members).toMatchObject([{ email: member.email, foundingNumber: 2, activeDayCount: 2 }]);
});

it("prints help without a database", async () => {
  const result = await runOperator(server, "create-invites --help", { DATABASE_URL: undefined });

  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining("--count <number>") });
});

it.each([
  ["create-invites", "required option '--cohort <number>'"],
  ["create-invites --cohort one", "Expected a whole number"],
  ["create-invites --cohort 1 --count 0", "Expected a whole number"],
  ["create-invites --cohort 1 --count 1001", "exceeds the limit of 1000"],
  ["create-invites --cohort 999", "Cohort 999 does not exist"],
  ["close-cohort --cohort 999", "Cohort 999 does not exist"],
  ["list-members --cohort 999", "Cohort 999 does not exist"],
  ["list-cohort", "Did you mean list-cohorts?"],
])("explains why %j fails", async (commandLine, expectedMessage) => {
  const result = await runOperator(server, commandLine);

  expect(result).toEqual({ exitCode: 1, stdout: "", stderr: expect.stringContaining(expectedMessage) });
});
