import { createRemoteJWKSet } from "jose";
import type { Clock } from "../../clock.ts";
import { verifyIdentityToken } from "./identityToken.ts";
import type { IdentityVerifier } from "./identityVerifier.ts";

export const GOOGLE_KEY_SET_URL = "https://www.googleapis.com/oauth2/v3/certs";

const GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"];

type GoogleVerifierOptions = { keySetUrl: string; clientIds: string[]; clock: Clock };

export function createGoogleVerifier({ keySetUrl, clientIds, clock }: GoogleVerifierOptions): IdentityVerifier {
  const keySet = createRemoteJWKSet(new URL(keySetUrl));

  return {
    async verifyIdentity({ identityToken }) {
      const claims = await verifyIdentityToken(identityToken, {
        keySet,
        issuer: GOOGLE_ISSUERS,
        audience: clientIds,
        currentDate: clock.getNow(),
      });
      if (!claims) return null;

      // An address that Google does not host may have changed owner since Google verified it.
      const { subject, verifiedEmail: email, hostedDomain } = claims;
      const isEmailAuthoritative = email !== null && (email.endsWith("@gmail.com") || hostedDomain !== undefined);

      return { subject, email, isEmailAuthoritative, refreshToken: null };
    },
  };
}
