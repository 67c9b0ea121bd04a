import { UnsecuredJWT } from "jose";
import { times, uniq } from "lodash-es";
import { expect, it, vi } from "vitest";
import { createGoogleVerifier } from "../../src/adapters/identityVerifier/googleVerifier.ts";
import { TestClock } from "../support/clock.ts";
import { createUser, fetchAccount } from "../support/factories.ts";
import { generateSigningKeys, NOW_SEC, startIdentityProvider } from "../support/identityProvider.ts";
import { createClient, startTestServer } from "../support/server.ts";

const CLAIMS = {
  iss: "https://accounts.google.com",
  aud: "client-id",
  email: "runner@gmail.com",
  email_verified: true,
};

const provider = await startIdentityProvider();
const verifierOptions = { keySetUrl: `${provider.url}/auth/keys`, clientIds: ["client-id"], clock: new TestClock() };
const google = createGoogleVerifier(verifierOptions);
const server = await startTestServer({ identityVerifiers: { google } });

function sendToken(identityToken: string) {
  return createClient(server).post("/auth/token").send({ provider: "google", identityToken });
}

async function signInUser(claims = {}) {
  const response = await sendToken(await provider.signToken({ ...CLAIMS, ...claims })).expect(200);

  return (await fetchAccount({ client: createClient(server, response.body.sessionToken) })).user;
}

it.each(["https://accounts.google.com", "accounts.google.com"])("accepts the issuer %s", async (iss) => {
  const user = await signInUser({ iss });

  expect(user.email).toBe("runner@gmail.com");
});

it.each([
  ["another issuer", () => provider.signToken({ ...CLAIMS, iss: "https://example.com" })],
  ["another audience", () => provider.signToken({ ...CLAIMS, aud: "other-app" })],
  ["a past expiry", () => provider.signToken({ ...CLAIMS, exp: NOW_SEC - 60 })],
  ["no expiry", () => provider.signToken({ ...CLAIMS, exp: undefined })],
  ["another key's signature", () => provider.signToken(CLAIMS, generateSigningKeys().privateKey)],
  ["no signature", () => new UnsecuredJWT({ ...CLAIMS, sub: "subject-1", exp: NOW_SEC + 600 }).encode()],
  ["no JWT structure", () => "plain text"],
])("refuses a token with %s", async (_description, createToken) => {
  const response = await sendToken(await createToken());

  expect(response).toMatchObject({ status: 401, body: { code: "identity_token_invalid" } });
});

it("returns 503 when the key set cannot be fetched", async () => {
  const unreachable = createGoogleVerifier({ ...verifierOptions, keySetUrl: `${provider.url}/missing` });
  vi.spyOn(google, "verifyIdentity").mockImplementation(unreachable.verifyIdentity);

  const response = await sendToken(await provider.signToken(CLAIMS));

  expect(response.status).toBe(503);
});

it("finds the account by subject after the address has changed", async () => {
  const original = await signInUser();

  const user = await signInUser({ email: "renamed@gmail.com" });

  expect(user.id).toBe(original.id);
});

it.each([
  { claims: { email: "runner@gmail.com" }, isLinked: true },
  { claims: { email: "runner@club.example", hd: "club.example" }, isLinked: true },
  { claims: { email: "runner@club.example" }, isLinked: false },
  { claims: { email: "runner@gmail.com", email_verified: false }, isLinked: false },
])("links $claims to the email account of that address: $isLinked", async ({ claims, isLinked }) => {
  const emailUser = await createUser(server, { email: claims.email });

  const user = await signInUser(claims);

  expect(user.id === emailUser.id).toBe(isLinked);
});

it("creates one user for concurrent first sign-ins", async () => {
  const users = await Promise.all(times(8, () => signInUser()));

  expect(uniq(users.map(({ id }) => id))).toHaveLength(1);
});
