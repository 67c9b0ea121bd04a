import { errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import { z } from "zod";

const CLOCK_TOLERANCE_SEC = 30;

/** Any other error comes from fetching the provider's key set and says nothing about the token. */
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const claimsSchema = z.object({
  sub: z.string().min(1).max(255),
  email: z.string().toLowerCase().max(254).optional(),
  // Apple sends this claim as a boolean or as a string, including "false".
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  nonce: z.string().optional(),
  hd: z.string().optional(),
});

type TokenRequirements = { keySet: JWTVerifyGetKey; issuer: string[]; audience: string[]; currentDate: Date };

type TokenClaims = { subject: string; verifiedEmail: string | null; nonce?: string; hostedDomain?: string };

/** Checks an OpenID Connect token's signature, issuer, audience and expiry. Resolves to null when one is wrong. */
export async function verifyIdentityToken(
  identityToken: string,
  { keySet, ...expectedClaims }: TokenRequirements,
): Promise<TokenClaims | null> {
  try {
    const { payload } = await jwtVerify(identityToken, keySet, {
      ...expectedClaims,
      algorithms: ["RS256"],
      requiredClaims: ["exp", "sub"],
      clockTolerance: CLOCK_TOLERANCE_SEC,
    });
    const { sub, email, email_verified: isEmailVerified, nonce, hd } = claimsSchema.parse(payload);

    return { subject: sub, verifiedEmail: email && isEmailVerified ? email : null, nonce, hostedDomain: hd };
  } catch (error) {
    if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) return null;
    throw error;
  }
}
