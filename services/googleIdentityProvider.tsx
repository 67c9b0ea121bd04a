import { GoogleSignin, GoogleSigninButton } from "@react-native-google-signin/google-signin";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { sizes } from "../constants/theme";
import type { IdentityButtonProps, IdentityProvider } from "./identityProvider";

type GoogleClientIds = { webClientId: string; iosClientId?: string };

function GoogleButton({ onPress }: IdentityButtonProps): ReactElement {
  return (
    <GoogleSigninButton size={GoogleSigninButton.Size.Wide} color="light" onPress={onPress} style={styles.button} />
  );
}

export function createGoogleIdentityProvider(clientIds: GoogleClientIds): IdentityProvider {
  GoogleSignin.configure(clientIds);

  return {
    name: "Google",
    Button: GoogleButton,
    async requestCredentials() {
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === "cancelled") {
        return null;
      }

      // Otherwise the library keeps the Google profile on the phone, and skips its account chooser the next time.
      await GoogleSignin.signOut();

      if (response.data.idToken === null) {
        throw new Error(`Google returned no idToken for webClientId ${clientIds.webClientId}`);
      }
      return { provider: "google", identityToken: response.data.idToken };
    },
  };
}

const styles = StyleSheet.create({
  button: { width: "100%", height: sizes.control },
});
