import { Platform } from "react-native";
import { appleIdentityProvider } from "./appleIdentityProvider";
import { createGoogleIdentityProvider } from "./googleIdentityProvider";
import type { IdentityProvider } from "./identityProvider";

type IdentitySettings = { appleTeamId?: string; googleWebClientId?: string; googleIosClientId?: string };

/** Returns the providers that this platform supports and that `settings` configure. */
export function createIdentityProviders(settings: IdentitySettings): IdentityProvider[] {
  const { appleTeamId, googleWebClientId: webClientId, googleIosClientId: iosClientId } = settings;
  const isIos = Platform.OS === "ios";
  const providers: IdentityProvider[] = [];

  if (isIos && appleTeamId) {
    providers.push(appleIdentityProvider);
  }
  if (webClientId && (iosClientId || !isIos)) {
    providers.push(createGoogleIdentityProvider({ webClientId, iosClientId }));
  }
  return providers;
}
