import { afterAll, expect, it, vi } from "vitest";
import { DEV_MAIL_FROM, extractSignInToken, startSmtpInbox } from "../../dev/smtpInbox.ts";
import { createSmtpMailer } from "../../src/adapters/mailer/smtpMailer.ts";
import { generateEmail } from "../support/factories.ts";
import { createClient, startTestServer } from "../support/server.ts";
import { startTcpProxy } from "../support/tcpProxy.ts";

const onMail = vi.fn();
const inbox = await startSmtpInbox(onMail);
afterAll(() => inbox.closeInbox());

const proxy = await startTcpProxy(inbox.url);
const server = await startTestServer({ mailer: createSmtpMailer({ url: proxy.url, from: DEV_MAIL_FROM }) });
const client = createClient(server);

function requestLink(email: string) {
  return client.post("/auth/email").send({ email });
}

function signInWithLatestLink(email: string) {
  const token = extractSignInToken(inbox.listMail(email)[0]);

  return client.post("/auth/token").send({ provider: "email", email, token });
}

it.each([
  ["refuses connections", () => proxy.startOutage()],
  ["drops the connection after its greeting", () => proxy.scheduleOutage(1)],
])("returns 503 when the mail server %s", async (_fault, injectFault) => {
  injectFault();

  const response = await requestLink(generateEmail());

  expect(response).toMatchObject({ status: 503, body: { message: "mail server is unavailable" } });
});

it("mails a working link after an outage", async () => {
  const email = generateEmail();
  proxy.startOutage();
  await requestLink(email).expect(503);
  proxy.endOutage();

  await requestLink(email).expect(202);

  expect((await signInWithLatestLink(email)).status).toBe(200);
});

it("accepts a link that was delivered although the mail server's confirmation was lost", async () => {
  const email = generateEmail();
  onMail.mockImplementationOnce(proxy.startOutage);
  await requestLink(email).expect(503);

  const response = await signInWithLatestLink(email);

  expect(response.status).toBe(200);
});
