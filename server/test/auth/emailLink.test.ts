import { createHash } from "node:crypto";
import { times } from "lodash-es";
import { describe, expect, it, vi } from "vitest";
import { extractSignInToken } from "../../dev/smtpInbox.ts";
import { MINUTE_MS } from "../../src/clock.ts";
import { createRateLimiter } from "../../src/http/rateLimiter.ts";
import { dumpDatabase } from "../support/database.ts";
import { createUser, fetchAccount, generateEmail } from "../support/factories.ts";
import { createClient, startTestServer } from "../support/server.ts";

const EMAIL = "athlete@example.com";

const server = await startTestServer();
const client = createClient(server);

function requestLink(email = EMAIL) {
  return client.post("/auth/email").send({ email });
}

async function requestToken(email = EMAIL) {
  await requestLink(email).expect(202);

  return extractSignInToken(server.inbox.listMail(email)[0]);
}

function exchangeToken(token: string, email = EMAIL) {
  return client.post("/auth/token").send({ provider: "email", email, token });
}

describe("POST /auth/email", () => {
  it("mails a link with the token in its fragment", async () => {
    const response = await requestLink();

    expect(response.status).toBe(202);
    expect(server.inbox.listMail(EMAIL)[0].text).toMatch(/https:\/\/api\.warmdown\.test\/auth\/link#token=[\w-]{43}\n/);
  });

  it("answers the same for a known and an unknown address", async () => {
    const user = await createUser(server);

    const known = await requestLink(user.email);
    const unknown = await requestLink(generateEmail());

    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  it.each(["", "athlete", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"])(
    "refuses the address %j",
    async (email) => {
      const response = await requestLink(email);

      expect(response.body).toEqual({ code: "invalid_request", message: expect.stringContaining("body.email") });
    },
  );

  it("refuses a sixth mail to one address and says when to retry", async () => {
    const email = generateEmail();
    await Promise.all(times(5, () => requestLink(email).expect(202)));

    const response = await requestLink(email.toUpperCase());

    expect(response.status).toBe(429);
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(0);
    expect(server.inbox.listMail(email)).toHaveLength(5);
  });

  it("refuses mail 101 from one IP address, whatever X-Forwarded-For claims", async () => {
    await Promise.all(times(100, () => requestLink(generateEmail()).expect(202)));

    const response = await requestLink().set("X-Forwarded-For", "203.0.113.7");

    expect(response.body).toEqual({ code: "rate_limited", message: expect.stringContaining("per IP address") });
  });

  it("counts the mails that another process sent", async () => {
    const otherLimiter = createRateLimiter(server.database);
    await Promise.all(times(5, () => otherLimiter.consumePoint("signInMailsPerAddress", EMAIL)));

    const response = await requestLink();

    expect(response.status).toBe(429);
  });

  it("does not count mails that the mail server refused", async () => {
    const sendMail = vi.spyOn(server.mailer, "sendMail").mockRejectedValue(new Error("421 try again later"));
    await Promise.all(times(5, () => requestLink().expect(503)));
    sendMail.mockRestore();

    const response = await requestLink();

    expect(response.status).toBe(202);
  });
});

describe("POST /auth/token with an email link", () => {
  it("creates the user at the first sign-in", async () => {
    const response = await exchangeToken(await requestToken());

    const account = await fetchAccount({ client: createClient(server, response.body.sessionToken) });
    expect(account.user.email).toBe(EMAIL);
  });

  it("signs in to the existing account whatever the address's case and outer spaces", async () => {
    const user = await createUser(server, { email: EMAIL });

    const response = await exchangeToken(await requestToken(), " Athlete@Example.COM ");

    const account = await fetchAccount({ client: createClient(server, response.body.sessionToken) });
    expect(account.user.id).toBe(user.id);
  });

  it("stores neither the link's token nor the session token", async () => {
    const token = await requestToken();

    const response = await exchangeToken(token).expect(200);

    const storedText = JSON.stringify(await dumpDatabase(server.database));
    expect(storedText).not.toContain(token);
    expect(storedText).not.toContain(response.body.sessionToken);
  });

  it("accepts a token once when it is sent concurrently", async () => {
    const token = await requestToken();

    const responses = await Promise.all(times(8, () => exchangeToken(token)));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(responses.filter(({ body }) => body.code === "sign_in_link_used")).toHaveLength(7);
  });

  it("refuses a token after 15 minutes", async () => {
    const token = await requestToken();
    server.clock.advanceTime(15 * MINUTE_MS);

    const response = await exchangeToken(token);

    expect(response).toMatchObject({ status: 401, body: { code: "sign_in_link_expired" } });
  });

  it("refuses an unknown token", async () => {
    const response = await exchangeToken("unknown");

    expect(response).toMatchObject({ status: 401, body: { code: "sign_in_link_invalid" } });
  });

  it("refuses a token sent with another address without consuming it", async () => {
    const token = await requestToken();

    const otherResponse = await exchangeToken(token, "other@example.com");
    const ownerResponse = await exchangeToken(token);

    expect(otherResponse.body.code).toBe("sign_in_link_invalid");
    expect(ownerResponse.status).toBe(200);
  });
});

describe("GET /auth/link", () => {
  it.each(["script", "style"])("allows the page's inline %s by its hash", async (tagName) => {
    const response = await client.get("/auth/link");

    const [, content] = new RegExp(`<${tagName}>(.*)</${tagName}>`, "s").exec(response.text);
    const hash = createHash("sha256").update(content).digest("base64");
    expect(response.headers["content-security-policy"]).toContain(`${tagName}-src 'sha256-${hash}'`);
  });
});
