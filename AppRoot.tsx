import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";
import { ServicesContext } from "./context/ServicesContext";
import type { Services } from "./services/services";

void preventAutoHideAsync();

const routes = require.context("./app");

type AppRootProps = { services: Services };

export function AppRoot({ services }: AppRootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
