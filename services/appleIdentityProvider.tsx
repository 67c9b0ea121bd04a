import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { radii, sizes } from "../constants/theme";
import type { IdentityButtonProps, IdentityProvider } from "./identityProvider";

function AppleButton({ onPress }: IdentityButtonProps): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radii.control}
      onPress={onPress}
      style={styles.button}
    />
  );
}

function ignoreCancellation(error: unknown): null {
  if (error instanceof Error && "code" in error && error.code === "ERR_REQUEST_CANCELED") {
    return null;
  }
  throw error;
}

export const appleIdentityProvider: IdentityProvider = {
  name: "Apple",
  Button: AppleButton,
  async requestCredentials() {
    // Apple signs the nonce's hexadecimal SHA-256 digest. The server receives the nonce and compares the digests.
    const nonce = randomUUID();
    const credential = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    }).catch(ignoreCancellation);
    if (credential === null) {
      return null;
    }

    const { identityToken, authorizationCode } = credential;
    if (identityToken === null || authorizationCode === null) {
      throw new Error("Apple credential has no identityToken or no authorizationCode");
    }
    return { provider: "apple", identityToken, nonce, authorizationCode };
  },
};

const styles = StyleSheet.create({
  button: { width: "100%", height: sizes.control },
});
