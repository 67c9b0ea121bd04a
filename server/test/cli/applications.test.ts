import { describe, expect, it } from "vitest";
import { dumpDatabase } from "../support/database.ts";
import { createApplicant, fetchAccount, redeemCode } from "../support/factories.ts";
import { getMailVariables, readOperatorJson, runOperator } from "../support/operator.ts";
import { startTestServer } from "../support/server.ts";

const CONTROL_TEXT = "one\u001b[2Jtwo\u009b31m\u202Ethree\rfour";

const server = await startTestServer();

async function buildInviteCommand(reference: string) {
  const { cohortNumber } = await readOperatorJson(server, "create-cohort");

  return `invite-applicant ${reference} --cohort ${cohortNumber}`;
}

async function inviteApplicant(reference: string) {
  return readOperatorJson(server, await buildInviteCommand(reference), getMailVariables(server));
}

describe("list-applications", () => {
  it("filters by status", async () => {
    const pendingApplicant = await createApplicant(server);
    const rejectedApplicant = await createApplicant(server);
    await runOperator(server, `reject-application ${rejectedApplicant.email}`);

    const applicants = await readOperatorJson(server, "list-applications --status pending");

    expect(applicants).toMatchObject([{ email: pendingApplicant.email }]);
  });

  it("replaces an applicant's control characters in the table", async () => {
    await createApplicant(server, { motivation: CONTROL_TEXT });

    const { stdout } = await runOperator(server, "list-applications");

    expect(stdout).toContain("one [2Jtwo 31m three four");
  });

  it("escapes an applicant's control characters in JSON", async () => {
    await createApplicant(server, { motivation: CONTROL_TEXT });

    const { stdout } = await runOperator(server, "list-applications --json");

    expect(stdout).toMatch(/^[ -~]+\n$/);
    expect(JSON.parse(stdout)[0].motivation).toBe(CONTROL_TEXT);
  });

  it("wraps a long word without losing any of it", async () => {
    await createApplicant(server, { motivation: "語".repeat(95) });

    const { stdout } = await runOperator(server, "list-applications");

    expect(stdout.match(/語+/g).map((line) => line.length)).toEqual([40, 40, 15]);
  });
});

describe("invite-applicant", () => {
  it("mails a code that admits the applicant", async () => {
    const applicant = await createApplicant(server);

    await inviteApplicant(applicant.email.toUpperCase());

    const [code] = /^\w{8}$/m.exec(server.inbox.listMail(applicant.email)[0].text);
    expect((await redeemCode(applicant, code)).status).toBe(200);
  });

  it("marks the application with the given id as invited", async () => {
    const applicant = await createApplicant(server);
    const { application } = await fetchAccount(applicant);

    await inviteApplicant(application.id);

    expect((await fetchAccount(applicant)).application.status).toBe("invited");
  });

  it("puts none of the applicant's text in the mail", async () => {
    const applicant = await createApplicant(server, { displayName: "see spam.example", motivation: "spam.example" });

    await inviteApplicant(applicant.email);

    const [{ subject, text }] = server.inbox.listMail(applicant.email);
    expect(subject + text).not.toContain("spam.example");
  });

  it("withdraws the earlier code when it is repeated", async () => {
    const applicant = await createApplicant(server);
    const { code } = await inviteApplicant(applicant.email);

    await inviteApplicant(applicant.email);

    expect((await redeemCode(applicant, code)).body.code).toBe("invite_unknown");
  });

  it.each([
    ["is not set", undefined],
    ["requires TLS that the mail server lacks", `${server.inbox.url}?requireTLS=true`],
  ])("changes nothing when SMTP_URL %s", async (_description, smtpUrl) => {
    const applicant = await createApplicant(server);
    const commandLine = await buildInviteCommand(applicant.email);
    const initialRows = await dumpDatabase(server.database);

    const result = await runOperator(server, commandLine, { ...getMailVariables(server), SMTP_URL: smtpUrl });

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("SMTP_URL") });
    expect(await dumpDatabase(server.database)).toEqual(initialRows);
  });
});

describe("reject-application", () => {
  it("shows the applicant the rejection", async () => {
    const applicant = await createApplicant(server);

    await runOperator(server, `reject-application ${applicant.email}`);

    expect((await fetchAccount(applicant)).application.status).toBe("rejected");
  });

  it("withdraws the code that the applicant was sent", async () => {
    const applicant = await createApplicant(server);
    const { code } = await inviteApplicant(applicant.email);

    await runOperator(server, `reject-application ${applicant.email}`);

    expect((await redeemCode(applicant, code)).body.code).toBe("invite_unknown");
  });

  it("refuses an applicant who has become a member", async () => {
    const applicant = await createApplicant(server);
    const { code } = await inviteApplicant(applicant.email);
    await redeemCode(applicant, code).expect(200);

    const result = await runOperator(server, `reject-application ${applicant.email}`);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("already a member") });
  });

  it("names an address that has no application", async () => {
    const result = await runOperator(server, "reject-application nobody@example.com");

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('matches "nobody@example.com"') });
  });
});
