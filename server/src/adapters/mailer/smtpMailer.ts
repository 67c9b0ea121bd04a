import { createTransport } from "nodemailer";
import type { Mailer } from "./mailer.ts";

/** Below the app's 15 s request timeout, so that the athlete sees the server's error. */
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: "", address: to }, subject, text });
    },
  };
}
