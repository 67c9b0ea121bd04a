import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { AppRoot } from "./AppRoot";
import { createIdentityProviders } from "./services/deviceIdentityProviders";
import { deviceServices } from "./services/deviceServices";
import type { Services } from "./services/services";

const settings = Constants.expoConfig?.extra ?? {};
const apiBaseUrl: unknown = settings.apiBaseUrl;
if (typeof apiBaseUrl !== "string") {
  throw new Error("EXPO_PUBLIC_API_URL was not set when the app was built");
}

const services: Services = { ...deviceServices, apiBaseUrl, identityProviders: createIdentityProviders(settings) };

registerRootComponent(() => createElement(AppRoot, { services }));
