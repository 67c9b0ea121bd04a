import type { IdentityProvider } from "../../services/identityProvider";
import { TestAccountChooser, type TestAccount } from "./TestAccountChooser";

export async function fetchTestAccounts(apiBaseUrl: string): Promise<TestAccount[]> {
  const response = await fetch(`${apiBaseUrl}/dev/accounts`);
  if (!response.ok) {
    throw new Error(`GET /dev/accounts responded with HTTP ${response.status}`);
  }
  return response.json();
}

/** Stands in for Apple and Google. The development server and the fake API accept an account id as identity token. */
export function createTestAccountProvider(listAccounts: () => Promise<TestAccount[]>): IdentityProvider {
  let selectedId: string | null = null;

  return {
    name: "Test account",
    Button: ({ onPress }) => (
      <TestAccountChooser
        listAccounts={listAccounts}
        onSelect={(accountId) => {
          selectedId = accountId;
          onPress();
        }}
      />
    ),
    requestCredentials: async () => (selectedId === null ? null : { provider: "google", identityToken: selectedId }),
  };
}
