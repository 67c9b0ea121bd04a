import { generateKeyPairSync } from "node:crypto";
import { jwtVerify } from "jose";
import { pino } from "pino";
import { describe, expect, it } from "vitest";
import { createAppleVerifier } from "../../src/adapters/identityVerifier/appleVerifier.ts";
import { hashSecret } from "../../src/features/auth/tokens.ts";
import { TestClock } from "../support/clock.ts";
import { createUser, fetchAccount } from "../support/factories.ts";
import { startIdentityProvider } from "../support/identityProvider.ts";
import { createClient, startTestServer } from "../support/server.ts";

const ISSUER = "https://appleid.apple.com";
const CLIENT_ID = "com.example.warmdown";
const NONCE = "random-nonce";
const EMAIL = "swimmer@example.com";

const clientKeys = generateKeyPairSync("ec", { namedCurve: "P-256" });
const provider = await startIdentityProvider();
const apple = createAppleVerifier({
  clientId: CLIENT_ID,
  teamId: "TEAM",
  keyId: "KEY",
  privateKey: clientKeys.privateKey,
  apiUrl: provider.url,
  clock: new TestClock(),
  logger: pino({ enabled: false }),
});
const server = await startTestServer({ identityVerifiers: { apple } });

async function sendCredentials(claims = {}, nonce = NONCE) {
  const identityToken = await provider.signToken({ iss: ISSUER, aud: CLIENT_ID, nonce: hashSecret(NONCE), ...claims });

  return createClient(server)
    .post("/auth/token")
    .send({ provider: "apple", identityToken, nonce, authorizationCode: "code" });
}

async function signInUser(claims = {}) {
  const response = await sendCredentials(claims);

  return { client: createClient(server, response.body.sessionToken) };
}

describe("sign-in", () => {
  it.each([true, "true"])("links to the email account when email_verified is %j", async (isVerified) => {
    const emailUser = await createUser(server, { email: EMAIL });

    const user = await signInUser({ email: EMAIL, email_verified: isVerified });

    expect((await fetchAccount(user)).user.id).toBe(emailUser.id);
  });

  it.each([{}, { email: EMAIL, email_verified: "false" }])(
    "creates a user without an address for %j",
    async (claims) => {
      await createUser(server, { email: EMAIL });

      const user = await signInUser(claims);

      expect((await fetchAccount(user)).user.email).toBeNull();
    },
  );

  it.each([
    ["another nonce", {}, "other-nonce"],
    ["the nonce copied from the token", {}, hashSecret(NONCE)],
    ["no nonce claim", { nonce: undefined }, NONCE],
    ["another audience", { aud: "com.example.other" }, NONCE],
    ["another issuer", { iss: "https://accounts.google.com" }, NONCE],
  ])("refuses credentials with %s", async (_description, claims, nonce) => {
    const response = await sendCredentials(claims, nonce);

    expect(response).toMatchObject({ status: 401, body: { code: "identity_token_invalid" } });
  });

  it("succeeds when the authorization code cannot be exchanged", async () => {
    provider.failingPaths.add("/auth/token");

    const response = await sendCredentials();

    expect(response.status).toBe(200);
  });
});

describe("account deletion", () => {
  it("revokes the refresh token obtained at sign-in", async () => {
    const { client } = await signInUser();

    await client.delete("/me").expect(204);

    expect(provider.revocations).toMatchObject([
      { client_id: CLIENT_ID, token: "refresh-code", token_type_hint: "refresh_token" },
    ]);
  });

  it("authenticates the revocation with a client secret signed by the team's key", async () => {
    const { client } = await signInUser();

    await client.delete("/me").expect(204);

    const secret = await jwtVerify(provider.revocations[0].client_secret, clientKeys.publicKey, {
      currentDate: server.clock.getNow(),
    });
    expect(secret.protectedHeader).toEqual({ alg: "ES256", kid: "KEY" });
    expect(secret.payload).toMatchObject({ iss: "TEAM", sub: CLIENT_ID, aud: ISSUER });
  });

  it("deletes the account when the revocation fails", async () => {
    const { client } = await signInUser();
    provider.failingPaths.add("/auth/revoke");

    await client.delete("/me").expect(204);

    expect((await client.get("/me")).status).toBe(401);
  });
});
