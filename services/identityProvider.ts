import type { ComponentType } from "react";
import type { Credentials } from "../api/types";

export type IdentityButtonProps = { onPress: () => void };

export interface IdentityProvider {
  name: string;
  /** The provider's own button, as its brand rules require. */
  Button: ComponentType<IdentityButtonProps>;
  /** Resolves to null when the athlete cancels. */
  requestCredentials(): Promise<Credentials | null>;
}
