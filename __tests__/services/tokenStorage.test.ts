import { expect, it, jest } from "@jest/globals";
import { deviceTokenStorage } from "../../services/tokenStorage";

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

it("reads back the token from the secure store", async () => {
  await deviceTokenStorage.setToken("secret");

  expect(await deviceTokenStorage.getToken()).toBe("secret");
});

it("has no token after deleting it", async () => {
  await deviceTokenStorage.setToken("secret");

  await deviceTokenStorage.deleteToken();

  expect(await deviceTokenStorage.getToken()).toBeNull();
});
