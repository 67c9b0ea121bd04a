import { once } from "node:events";
import { simpleParser } from "mailparser";
import { noop } from "lodash-es";
import { SMTPServer } from "smtp-server";
import type { Mail } from "../src/adapters/mailer/mailer.ts";
import { getListeningPort } from "../src/http/server.ts";

export const DEV_MAIL_FROM = "Warmdown <hello@warmdown.test>";

export type SmtpInbox = {
  url: string;
  /** Returns the mail sent to `address`, newest first. */
  listMail: (address: string) => Mail[];
  closeInbox: () => Promise<void>;
};

/** Starts an SMTP server on an ephemeral loopback port that keeps mail in memory and delivers none. */
export async function startSmtpInbox(onMail: (mail: Mail) => void = noop): Promise<SmtpInbox> {
  const mails: Mail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        for (const { address } of envelope.rcptTo) {
          const mail = { to: address, subject, text };
          mails.unshift(mail);
          onMail(mail);
        }
        callback();
      }, callback);
    },
  });
  // A client that drops its connection must not end the process.
  smtpServer.on("error", noop);

  const server = smtpServer.listen(0, "127.0.0.1");
  await once(server, "listening");

  return {
    url: `smtp://127.0.0.1:${getListeningPort(server)}`,
    listMail: (address) => mails.filter(({ to }) => to === address),
    closeInbox: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

export function extractSignInToken({ text }: Mail): string | undefined {
  return /#token=([\w-]+)/.exec(text)?.[1];
}
