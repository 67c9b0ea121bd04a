import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { SignInLinkScreen } from "../components/access/SignInLinkScreen";

export default function SignInLinkRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token?: string }>();

  // The key restarts the screen when a second link is opened on top of the first.
  return token ? <SignInLinkScreen key={token} token={token} /> : <Redirect href="/sign-in" />;
}
