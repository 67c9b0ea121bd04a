import { useState, type ReactElement } from "react";
import { useSessionState } from "../../context/SessionContext";
import { NavigationHeader } from "../ui/NavigationHeader";
import { Screen } from "../ui/Screen";
import { ScreenIntro } from "../ui/ScreenIntro";
import { EmailForm } from "./EmailForm";
import { LinkExchangeStep } from "./LinkExchangeStep";

type SignInLinkScreenProps = { token: string };

/** The address always comes from this phone, so a stranger's link cannot open the stranger's account here. */
export function SignInLinkScreen({ token }: SignInLinkScreenProps): ReactElement {
  const pendingEmail = useSessionState((state) => state.pendingEmail);
  const [email, setEmail] = useState(pendingEmail ?? "");
  const [isEmailConfirmed, setIsEmailConfirmed] = useState(pendingEmail !== null);

  function confirmEmail(typedEmail: string): void {
    setEmail(typedEmail);
    setIsEmailConfirmed(true);
  }

  if (isEmailConfirmed) {
    return <LinkExchangeStep email={email} token={token} onChangeAddress={() => setIsEmailConfirmed(false)} />;
  }

  return (
    <Screen header={<NavigationHeader />}>
      <ScreenIntro
        title="Confirm your email"
        message="Type the address that this link was sent to, so we know it's yours."
      />
      <EmailForm initialEmail={email} submitLabel="Sign in" onSubmit={confirmEmail} />
    </Screen>
  );
}
