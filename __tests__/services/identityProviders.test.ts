import { describe, expect, it, jest } from "@jest/globals";
import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { signInAsync } from "expo-apple-authentication";
import { createHash } from "node:crypto";
import { Platform } from "react-native";
import { appleIdentityProvider } from "../../services/appleIdentityProvider";
import { createIdentityProviders } from "../../services/deviceIdentityProviders";
import { createGoogleIdentityProvider } from "../../services/googleIdentityProvider";

jest.mock("expo-apple-authentication", () => ({ AppleAuthenticationScope: { EMAIL: 1 }, signInAsync: jest.fn() }));
jest.mock("@react-native-google-signin/google-signin", () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn() },
}));
jest.mock("expo-crypto", () => {
  const nodeCrypto = jest.requireActual("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "SHA-256" },
    randomUUID: nodeCrypto.randomUUID,
    digestStringAsync: (algorithm, text) =>
      Promise.resolve(nodeCrypto.createHash(algorithm).update(text).digest("hex")),
  };
});

describe("appleIdentityProvider", () => {
  it("gives Apple the SHA-256 digest of the nonce that it returns", async () => {
    signInAsync.mockResolvedValue({ identityToken: "apple-token", authorizationCode: "apple-code" });

    const { nonce, ...credentials } = await appleIdentityProvider.requestCredentials();

    expect(signInAsync.mock.lastCall[0].nonce).toBe(createHash("sha256").update(nonce).digest("hex"));
    expect(credentials).toEqual({ provider: "apple", identityToken: "apple-token", authorizationCode: "apple-code" });
  });

  it("resolves to null on cancellation", async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error("cancelled"), { code: "ERR_REQUEST_CANCELED" }));

    await expect(appleIdentityProvider.requestCredentials()).resolves.toBeNull();
  });

  it("rejects on any other error", async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error("request failed"), { code: "ERR_REQUEST_FAILED" }));

    await expect(appleIdentityProvider.requestCredentials()).rejects.toThrow("request failed");
  });
});

describe("createGoogleIdentityProvider", () => {
  const provider = createGoogleIdentityProvider({ webClientId: "web-id" });

  it("returns the identity token and leaves no Google session", async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: "success", data: { idToken: "google-token" } });

    const credentials = await provider.requestCredentials();

    expect(credentials).toEqual({ provider: "google", identityToken: "google-token" });
    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
  });

  it("resolves to null on cancellation", async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: "cancelled", data: null });

    await expect(provider.requestCredentials()).resolves.toBeNull();
  });
});

describe("createIdentityProviders", () => {
  it.each([
    [{}, { ios: [], android: [] }],
    [{ googleWebClientId: "web-id" }, { ios: [], android: ["Google"] }],
    [
      { appleTeamId: "team-id", googleWebClientId: "web-id", googleIosClientId: "ios-id" },
      { ios: ["Apple", "Google"], android: ["Google"] },
    ],
  ])("offers only the providers that work on this platform with %j", (settings, expectedNames) => {
    const names = createIdentityProviders(settings).map(({ name }) => name);

    expect(names).toEqual(expectedNames[Platform.OS]);
  });
});
