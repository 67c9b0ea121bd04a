import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useSession, useSessionState } from "../../context/SessionContext";
import { useSendSignInLink } from "../../hooks/access/useSendSignInLink";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { NavigationHeader } from "../ui/NavigationHeader";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { ScreenIntro } from "../ui/ScreenIntro";
import { EmailForm } from "./EmailForm";
import { LinkSentStep } from "./LinkSentStep";
import { ProviderButtons } from "./ProviderButtons";

export function SignInScreen(): ReactElement {
  const { sessionStore } = useSession();
  const { account, pendingEmail } = useSessionState((state) => state);
  // Read once, because a successful sign-in also stores an account just before this screen closes.
  const [isSessionExpired] = useState(account !== null);
  const [initialEmail, setInitialEmail] = useState(account?.user.email ?? "");
  const sendAction = useSendSignInLink();

  const changeAddressAction = useAsyncAction(async (currentEmail: string) => {
    setInitialEmail(currentEmail);
    await sessionStore.commit({ pendingEmail: null });
  });

  return (
    <Screen header={<NavigationHeader onExit={() => router.dismissTo("/welcome")} />}>
      {pendingEmail === null ? (
        <>
          <ScreenIntro
            title="Sign in"
            message="New or returning, we'll email you a link. There's no password to remember."
          />
          {isSessionExpired && (
            <Notice
              tone="accent"
              title="Your session has ended"
              message="Sign in again to carry on. Everything on this phone is safe."
            />
          )}
          <EmailForm
            initialEmail={initialEmail}
            submitLabel="Email me a link"
            isBusy={sendAction.isBusy}
            onSubmit={sendAction.run}
          />
          {sendAction.error && <Notice {...sendAction.error} />}
          <ProviderButtons />
        </>
      ) : (
        <>
          <LinkSentStep email={pendingEmail} onChangeAddress={() => changeAddressAction.run(pendingEmail)} />
          {changeAddressAction.error && <Notice {...changeAddressAction.error} />}
        </>
      )}
    </Screen>
  );
}
