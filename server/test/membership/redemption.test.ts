import { compact, countBy, range, sortBy, times } from "lodash-es";
import { describe, expect, it } from "vitest";
import { foundingCounter } from "../../src/database/schema/membership.ts";
import {
  createApplicant,
  createInviteCodes,
  createMember,
  createUser,
  fetchAccount,
  redeemCode,
} from "../support/factories.ts";
import { startTestServer } from "../support/server.ts";

const server = await startTestServer();

async function redeemAsNewUser(code: string, timezone?: string) {
  return redeemCode(await createUser(server), code, timezone);
}

async function redeemConcurrently(codes: string[]) {
  const users = await Promise.all(codes.map(() => createUser(server)));

  return Promise.all(users.map((user, index) => redeemCode(user, codes[index])));
}

describe("invite codes", () => {
  it.each([
    ["lowercase", (code) => code.toLowerCase()],
    ["spaces", (code) => ` ${code.slice(0, 4)} ${code.slice(4)}\n`],
    ["a hyphen", (code) => `${code.slice(0, 4)}-${code.slice(4)}`],
    ["an en dash", (code) => `${code.slice(0, 4)}–${code.slice(4)}`],
  ])("accepts a code typed with %s", async (_description, formatCode) => {
    const [code] = await createInviteCodes(server);

    const response = await redeemAsNewUser(formatCode(code));

    expect(response.status).toBe(200);
  });

  it("refuses an unknown code", async () => {
    const response = await redeemAsNewUser("AAAAAAAA");

    expect(response).toMatchObject({ status: 404, body: { code: "invite_unknown" } });
  });

  it("admits one of several users who send the same code", async () => {
    const [code] = await createInviteCodes(server);

    const responses = await redeemConcurrently(times(10, () => code));

    expect(countBy(responses, ({ body }) => body.code ?? "admitted")).toEqual({ admitted: 1, invite_used: 9 });
  });

  it("returns the same membership when a redemption is repeated", async () => {
    const [code] = await createInviteCodes(server);
    const user = await createUser(server);
    const first = await redeemCode(user, code).expect(200);

    const second = await redeemCode(user, code);

    expect(second.body).toEqual(first.body);
  });

  it("refuses a member's second code without consuming it", async () => {
    const [code] = await createInviteCodes(server);
    const member = await createMember(server);

    const response = await redeemCode(member, code);

    expect(response).toMatchObject({ status: 409, body: { code: "already_member" } });
    expect((await redeemAsNewUser(code)).status).toBe(200);
  });

  it("refuses even a valid code after 10 wrong ones", async () => {
    const [code] = await createInviteCodes(server);
    const user = await createUser(server);
    await Promise.all(times(10, () => redeemCode(user, "AAAAAAAA").expect(404)));

    const response = await redeemCode(user, code);

    expect(response).toMatchObject({ status: 429, body: { code: "rate_limited" } });
  });

  it("takes the application of a new member out of the pending ones", async () => {
    const [code] = await createInviteCodes(server);
    const applicant = await createApplicant(server);

    await redeemCode(applicant, code).expect(200);

    expect((await fetchAccount(applicant)).application.status).toBe("invited");
  });
});

describe("cohort seats", () => {
  it("admits an athlete to a cohort that has 14 members", async () => {
    const [code, ...otherCodes] = await createInviteCodes(server, 15);
    await redeemConcurrently(otherCodes);

    const response = await redeemAsNewUser(code);

    expect(response).toMatchObject({ status: 200, body: { foundingNumber: 15 } });
  });

  it("returns 409 when the cohort has 15 members", async () => {
    const [code, ...otherCodes] = await createInviteCodes(server, 16);
    await redeemConcurrently(otherCodes);

    const response = await redeemAsNewUser(code);

    expect(response).toMatchObject({ status: 409, body: { code: "cohort_full", message: "This cohort is full" } });
  });

  it("keeps the seat of a deleted account taken", async () => {
    const [firstCode, lastCode, ...otherCodes] = await createInviteCodes(server, 16);
    const member = await createUser(server);
    await redeemCode(member, firstCode).expect(200);
    await redeemConcurrently(otherCodes);
    await member.client.delete("/me").expect(204);

    const response = await redeemAsNewUser(lastCode);

    expect(response.body.code).toBe("cohort_full");
  });
});

describe("founding numbers", () => {
  it.each([
    ["Pacific/Auckland", "2027-03-02", "2027-04-15"],
    ["America/Los_Angeles", "2027-03-01", "2027-04-14"],
  ])("opens a 45-day window on the local date in %s", async (timezone, windowStart, windowEnd) => {
    const [code] = await createInviteCodes(server);

    const response = await redeemAsNewUser(code, timezone);

    expect(response.body).toMatchObject({ founding: true, foundingStatus: "in_progress", windowStart, windowEnd });
  });

  it("never reuses the number of a deleted account", async () => {
    const firstMember = await createMember(server);
    await firstMember.client.delete("/me").expect(204);

    const secondMember = await createMember(server);

    expect((await fetchAccount(secondMember)).membership.foundingNumber).toBe(2);
  });

  it("assigns exactly 15 seats per cohort and the numbers 1 to 150 under 200 concurrent redemptions", async () => {
    const codes = [];
    for (const codeCount of [20, ...times(10, () => 18)]) codes.push(...(await createInviteCodes(server, codeCount)));

    const responses = await redeemConcurrently(codes);

    const members = responses.filter(({ ok }) => ok).map(({ body }) => body);
    expect(countBy(responses, ({ body }) => body.code ?? "admitted")).toEqual({ admitted: 165, cohort_full: 35 });
    expect(Object.values(countBy(members, "cohortNumber"))).toEqual(times(11, () => 15));
    expect(sortBy(compact(members.map(({ foundingNumber }) => foundingNumber)))).toEqual(range(1, 151));
  });

  it("admits member 151 without a founding number or window", async () => {
    const [code] = await createInviteCodes(server);
    await server.database.update(foundingCounter).set({ lastNumber: 150 });

    const response = await redeemAsNewUser(code);

    expect(response.body).toMatchObject({
      founding: false,
      foundingNumber: null,
      windowEnd: null,
      foundingStatus: "none",
    });
  });
});
