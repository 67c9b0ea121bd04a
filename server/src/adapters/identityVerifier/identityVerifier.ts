export type VerifiedIdentity = {
  /** The provider's stable id for the user. */
  subject: string;
  /** Null unless the provider has verified the address. */
  email: string | null;
  /** Whether the provider vouches that the user still owns `email`, which permits linking accounts by it. */
  isEmailAuthoritative: boolean;
  /** The token to revoke when the account is deleted. */
  refreshToken: string | null;
};

export interface IdentityVerifier<Credentials = { identityToken: string }> {
  /** Resolves to null when `credentials` are invalid. Rejects when the provider cannot be reached. */
  verifyIdentity(credentials: Credentials): Promise<VerifiedIdentity | null>;
}

type AppleCredentials = { identityToken: string; nonce: string; authorizationCode: string };

export interface AppleIdentityVerifier extends IdentityVerifier<AppleCredentials> {
  revokeToken(refreshToken: string): Promise<void>;
}

/** A provider without a verifier is disabled. */
export type IdentityVerifiers = { apple?: AppleIdentityVerifier; google?: IdentityVerifier };
