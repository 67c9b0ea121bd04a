import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useStartRoute } from "../hooks/useStartRoute";

export default function StartRoute(): ReactElement {
  return <Redirect href={useStartRoute()} />;
}
