import { router } from "expo-router";
import Unlink from "lucide-react-native/icons/unlink";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { ERROR_MESSAGES } from "../../constants/errorMessages";
import { useSession } from "../../context/SessionContext";
import { useSendSignInLink } from "../../hooks/access/useSendSignInLink";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { IconBadge } from "../ui/IconBadge";
import { NavigationHeader } from "../ui/NavigationHeader";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { Spinner } from "../ui/Spinner";
import { TextButton } from "../ui/TextButton";

/** After these errors, sending the same token and address again cannot succeed. */
const LINK_REFUSALS = [
  ERROR_MESSAGES.sign_in_link_invalid,
  ERROR_MESSAGES.sign_in_link_expired,
  ERROR_MESSAGES.sign_in_link_used,
];

type LinkExchangeStepProps = { email: string; token: string; onChangeAddress: () => void };

/** Exchanges the link's token for a session on mount. */
export function LinkExchangeStep({ email, token, onChangeAddress }: LinkExchangeStepProps): ReactElement {
  const session = useSession();
  const { run: signIn, error } = useAsyncAction(() => session.signIn({ provider: "email", email, token }));
  const resendAction = useSendSignInLink(() => router.dismissTo("/sign-in"));

  const startSignIn = useEffectEvent(signIn);
  useEffect(() => startSignIn(), []);

  if (error === null) {
    return (
      <Screen header={<NavigationHeader />}>
        <EmptyState title="Signing you in" message={email} action={<Spinner />} />
      </Screen>
    );
  }

  return (
    <Screen
      header={<NavigationHeader />}
      footer={
        <>
          {resendAction.error && <Notice {...resendAction.error} />}
          {LINK_REFUSALS.includes(error) ? (
            <Button label="Send a new link" isBusy={resendAction.isBusy} onPress={() => resendAction.run(email)} />
          ) : (
            <Button label="Try again" onPress={signIn} />
          )}
          <TextButton label={`Not ${email}?`} onPress={onChangeAddress} />
        </>
      }
    >
      <EmptyState illustration={<IconBadge icon={Unlink} tone="danger" size={64} />} {...error} />
    </Screen>
  );
}
