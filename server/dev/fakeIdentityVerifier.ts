import type { AppleIdentityVerifier, VerifiedIdentity } from "../src/adapters/identityVerifier/identityVerifier.ts";
import { getTestEmail, TEST_ACCOUNTS } from "./seed/testAccounts.ts";

/** Stands in for Apple and Google. The identity token is the id of a test account. */
export class FakeIdentityVerifier implements AppleIdentityVerifier {
  verifyIdentity({ identityToken }: { identityToken: string }): Promise<VerifiedIdentity | null> {
    const account = TEST_ACCOUNTS.find(({ id }) => id === identityToken);
    if (!account) return Promise.resolve(null);

    return Promise.resolve({
      subject: account.id,
      email: getTestEmail(account),
      isEmailAuthoritative: true,
      refreshToken: null,
    });
  }

  revokeToken(): Promise<void> {
    return Promise.resolve();
  }
}
