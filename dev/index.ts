import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement, type ReactElement } from "react";
import { Platform } from "react-native";
import { AppRoot } from "../AppRoot";
import { useDeviceServices } from "../services/deviceServices";
import { useBrowserServices } from "./browser/browserServices";
import { FakeApiRoot } from "./fakeApi/FakeApiRoot";
import { createTestAccountProvider, fetchTestAccounts } from "./identity/testAccountProvider";

const SERVER_PORT = 4000;

/** The server runs on the machine that serves the bundle, so a phone on the same network needs no set-up. */
function getServerUrl(): string {
  if (Platform.OS === "web") {
    // The browser tests store the address of their own server.
    return localStorage.getItem("serverUrl") ?? `http://${window.location.hostname}:${SERVER_PORT}`;
  }

  return `http://${new URL(`http://${Constants.expoConfig?.hostUri}`).hostname}:${SERVER_PORT}`;
}

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL ?? getServerUrl();
const identityProviders = [createTestAccountProvider(() => fetchTestAccounts(apiBaseUrl))];
const usePlatformServices = Platform.OS === "web" ? useBrowserServices : useDeviceServices;
const Root = process.env.EXPO_PUBLIC_FAKE_API ? FakeApiRoot : AppRoot;

function DevelopmentApp(): ReactElement {
  return createElement(Root, { services: { ...usePlatformServices(), apiBaseUrl, identityProviders } });
}

registerRootComponent(DevelopmentApp);
