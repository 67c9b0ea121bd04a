import { networkInterfaces } from "node:os";
import type { Mail } from "../src/adapters/mailer/mailer.ts";
import { getTestEmail, TEST_ACCOUNTS } from "./seed/testAccounts.ts";
import { extractSignInToken } from "./smtpInbox.ts";

const EXPO_PORT = 8081;

type StartupDetails = { port: number; transcriberName: string; analyserName: string; inviteCode: string };

export function printStartup({ port, transcriberName, analyserName, inviteCode }: StartupDetails): void {
  console.log(`
Warmdown server: http://localhost:${port} (from a phone: http://${getLanAddress()}:${port})
  Transcriber    ${transcriberName}
  Analyser       ${analyserName}
  Invite code    ${inviteCode}
  Test accounts  ${TEST_ACCOUNTS.map(getTestEmail).join("\n                 ")}
  Mail, with its sign-in links, is printed here.
`);
}

export function printMail(mail: Mail): void {
  console.log(`\nMail to ${mail.to}: ${mail.subject}`);

  const token = extractSignInToken(mail);
  if (!token) return console.log(mail.text);

  console.log(`  Browser preview  http://localhost:${EXPO_PORT}/sign-in-link?token=${token}`);
  console.log(`  Expo Go          exp://${getLanAddress()}:${EXPO_PORT}/--/sign-in-link?token=${token}\n`);
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((interfaceAddresses) => interfaceAddresses ?? []);

  return addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ?? "localhost";
}
