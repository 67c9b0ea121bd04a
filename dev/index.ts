import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { Platform } from "react-native";
import { AppRoot } from "../AppRoot";
import { deviceServices } from "../services/deviceServices";
import type { Services } from "../services/services";
import { browserServices } from "./browser/browserServices";
import { FakeApiRoot } from "./fakeApi/FakeApiRoot";
import { createTestAccountProvider, fetchTestAccounts } from "./identity/testAccountProvider";

const SERVER_PORT = 4000;

/** The server runs on the machine that serves the bundle, so a phone on the same network needs no set-up. */
function getServerUrl(): string {
  const bundlerHost = Platform.OS === "web" ? window.location.host : Constants.expoConfig?.hostUri;
  return `http://${new URL(`http://${bundlerHost}`).hostname}:${SERVER_PORT}`;
}

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL ?? getServerUrl();

const services: Services = {
  ...(Platform.OS === "web" ? browserServices : deviceServices),
  apiBaseUrl,
  identityProviders: [createTestAccountProvider(() => fetchTestAccounts(apiBaseUrl))],
};

const Root = process.env.EXPO_PUBLIC_FAKE_API ? FakeApiRoot : AppRoot;

registerRootComponent(() => createElement(Root, { services }));
