import { expect, request } from "@playwright/test";
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { promisify } from "node:util";
import { SERVER_DIRECTORY, SERVER_ENVIRONMENT, SERVER_URL, SPOKEN_ENTRY_PATH } from "./environment";

export function createEmail() {
  return `${randomUUID()}@warmdown.test`;
}

/** An HTTP client for the server that throws on any error status. */
function createApi(sessionToken = "") {
  return request.newContext({
    baseURL: SERVER_URL,
    failOnStatusCode: true,
    extraHTTPHeaders: sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {},
  });
}

/** Runs an operator command and resolves to its JSON output. */
export async function runOperator(...args) {
  const { stdout } = await promisify(execFile)(process.execPath, ["scripts/operator.js", ...args, "--json"], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...SERVER_ENVIRONMENT },
  });
  return JSON.parse(stdout);
}

/** Waits for a mail to `email` that matches `pattern`, and resolves to the pattern's first group. */
export async function waitForMail(email, pattern) {
  const api = await createApi();
  let match;

  await expect(async () => {
    const [newestMail] = await (await api.get("/dev/mail", { params: { to: email } })).json();
    match = pattern.exec(newestMail.text);
    expect(match).not.toBeNull();
  }).toPass();

  return match[1];
}

export function waitForSignInToken(email) {
  return waitForMail(email, /#token=(\S+)/);
}

/** Creates an onboarded tennis player with an empty journal. `api` is signed in as that member. */
export async function createMember() {
  const email = createEmail();
  const publicApi = await createApi();
  await publicApi.post("/auth/email", { data: { email } });
  const credentials = { provider: "email", email, token: await waitForSignInToken(email) };
  const { sessionToken } = await (await publicApi.post("/auth/token", { data: credentials })).json();

  const { cohortNumber } = await runOperator("create-cohort");
  const [{ code }] = await runOperator("create-invites", "--cohort", String(cohortNumber), "--count", "1");

  const api = await createApi(sessionToken);
  await api.post("/invites/redeem", { data: { code, timezone: Intl.DateTimeFormat().resolvedOptions().timeZone } });
  await api.patch("/me", {
    data: {
      displayName: "Test Member",
      level: "semi-pro",
      primarySport: "tennis",
      secondarySports: ["running", "padel"],
      onboardingCompleted: true,
    },
  });

  return { email, sessionToken, api };
}

/** Stores an entry with real audio for `member`, and resolves to its id. */
export async function uploadEntry({ api }, fields = {}) {
  const id = randomUUID();
  const ratings = { sleepQuality: 4, soreness: 2, nutrition: 4, mentalEnergy: 4 };

  await api.put(`/entries/${id}`, {
    data: {
      type: "training",
      sportId: "tennis",
      recordedAt: new Date().toISOString(),
      durationSec: 8,
      ...ratings,
      ...fields,
    },
  });
  await api.put(`/entries/${id}/audio`, {
    data: await readFile(SPOKEN_ENTRY_PATH),
    headers: { "Content-Type": "audio/mp4" },
  });

  return id;
}
