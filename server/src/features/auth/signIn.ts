import type { IdentityVerifier, VerifiedIdentity } from "../../adapters/identityVerifier/identityVerifier.ts";
import type { AppDependencies } from "../../app.ts";
import { ApiError, awaitService } from "../../http/errors.ts";
import { findOrCreateUser } from "./identities.ts";
import type { Credentials } from "./schemas.ts";
import { createSession } from "./sessions.ts";
import { consumeSignInToken } from "./signInLinks.ts";

/** Verifies `credentials`, creates the user at their first sign-in, and returns a new session token. */
export async function signInUser(dependencies: AppDependencies, credentials: Credentials): Promise<string> {
  const { database, clock } = dependencies;

  const identity = await verifyCredentials(dependencies, credentials);
  const userId = await findOrCreateUser(database, { ...identity, provider: credentials.provider }, clock.getNow());

  return createSession(database, userId, clock.getNow());
}

async function verifyCredentials(dependencies: AppDependencies, credentials: Credentials): Promise<VerifiedIdentity> {
  switch (credentials.provider) {
    case "apple":
      return verifyWithProvider(dependencies.identityVerifiers.apple, credentials);
    case "google":
      return verifyWithProvider(dependencies.identityVerifiers.google, credentials);
    case "email":
      await consumeSignInToken(dependencies, credentials.email, credentials.token);
      return { subject: credentials.email, email: credentials.email, isEmailAuthoritative: true, refreshToken: null };
  }
}

async function verifyWithProvider<ProviderCredentials extends Credentials>(
  verifier: IdentityVerifier<NoInfer<ProviderCredentials>> | undefined,
  credentials: ProviderCredentials,
): Promise<VerifiedIdentity> {
  const { provider } = credentials;
  if (!verifier) throw new ApiError("provider_disabled", `provider ${provider} is not configured on this server`);

  const identity = await awaitService(`provider ${provider}`, verifier.verifyIdentity(credentials));
  if (!identity) throw new ApiError("identity_token_invalid", `identityToken is not a valid ${provider} token`);

  return identity;
}
