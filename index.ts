import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement, type ReactElement } from "react";
import { AppRoot } from "./AppRoot";
import { createIdentityProviders } from "./services/deviceIdentityProviders";
import { useDeviceServices } from "./services/deviceServices";

const settings = Constants.expoConfig?.extra ?? {};
const apiBaseUrl: unknown = settings.apiBaseUrl;
if (typeof apiBaseUrl !== "string") {
  throw new Error("EXPO_PUBLIC_API_URL was not set when the app was built");
}

const serverServices = { apiBaseUrl, identityProviders: createIdentityProviders(settings) };

function ProductionApp(): ReactElement {
  return createElement(AppRoot, { services: { ...useDeviceServices(), ...serverServices } });
}

registerRootComponent(ProductionApp);
