import type { KeyObject } from "node:crypto";
import { createRemoteJWKSet, SignJWT } from "jose";
import type { Logger } from "pino";
import { z } from "zod";
import { addMilliseconds, type Clock } from "../../clock.ts";
import { hashSecret } from "../../features/auth/tokens.ts";
import { verifyIdentityToken } from "./identityToken.ts";
import type { AppleIdentityVerifier } from "./identityVerifier.ts";

/** Both the issuer of Apple's tokens and the base URL of its REST API. */
export const APPLE_ID_URL = "https://appleid.apple.com";

const REQUEST_TIMEOUT_MS = 5_000;
const CLIENT_SECRET_LIFETIME_MS = 5 * 60_000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

export type AppleSettings = { clientId: string; teamId: string; keyId: string; privateKey: KeyObject };

type AppleVerifierOptions = AppleSettings & { apiUrl: string; clock: Clock; logger: Logger };

export function createAppleVerifier(options: AppleVerifierOptions): AppleIdentityVerifier {
  const keySet = createRemoteJWKSet(new URL("/auth/keys", options.apiUrl));

  return {
    async verifyIdentity({ identityToken, nonce, authorizationCode }) {
      const claims = await verifyIdentityToken(identityToken, {
        keySet,
        issuer: [APPLE_ID_URL],
        audience: [options.clientId],
        currentDate: options.clock.getNow(),
      });
      // The app gives Apple only the nonce's hash, so a stolen token does not reveal the nonce.
      if (!claims || claims.nonce !== hashSecret(nonce)) return null;

      return {
        subject: claims.subject,
        email: claims.verifiedEmail,
        isEmailAuthoritative: claims.verifiedEmail !== null,
        refreshToken: await exchangeAuthorizationCode(options, authorizationCode),
      };
    },

    async revokeToken(refreshToken) {
      await postForm(options, "/auth/revoke", { token: refreshToken, token_type_hint: "refresh_token" });
    },
  };
}

/** The code expires after five minutes, so it is exchanged at sign-in. A failure does not prevent the sign-in. */
async function exchangeAuthorizationCode(options: AppleVerifierOptions, code: string): Promise<string | null> {
  try {
    const body = await postForm(options, "/auth/token", { code, grant_type: "authorization_code" });
    return tokenResponseSchema.parse(JSON.parse(body)).refresh_token;
  } catch (error) {
    options.logger.warn({ err: error }, "Apple authorization code exchange failed");
    return null;
  }
}

async function postForm(options: AppleVerifierOptions, path: string, fields: Record<string, string>): Promise<string> {
  const clientSecret = await signClientSecret(options);
  const response = await fetch(new URL(path, options.apiUrl), {
    method: "POST",
    body: new URLSearchParams({ ...fields, client_id: options.clientId, client_secret: clientSecret }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`Apple ${path} responded with HTTP ${response.status}`);

  return body;
}

function signClientSecret({ clientId, teamId, keyId, privateKey, clock }: AppleVerifierOptions): Promise<string> {
  const now = clock.getNow();

  return new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_ID_URL })
    .setProtectedHeader({ alg: "ES256", kid: keyId })
    .setIssuedAt(now)
    .setExpirationTime(addMilliseconds(now, CLIENT_SECRET_LIFETIME_MS))
    .sign(privateKey);
}
