import MailCheck from "lucide-react-native/icons/mail-check";
import { useState, type ReactElement } from "react";
import { useSendSignInLink } from "../../hooks/access/useSendSignInLink";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { IconBadge } from "../ui/IconBadge";
import { Notice } from "../ui/Notice";
import { Sheet } from "../ui/Sheet";
import { TextButton } from "../ui/TextButton";
import { showToast } from "../ui/ToastHost";
import { PastedLinkForm } from "./PastedLinkForm";

type LinkSentStepProps = { email: string; onChangeAddress: () => void };

export function LinkSentStep({ email, onChangeAddress }: LinkSentStepProps): ReactElement {
  const [isPasteOpen, setIsPasteOpen] = useState(false);
  const resendAction = useSendSignInLink(() =>
    showToast({ tone: "accent", title: "A new link is on its way", message: "Check your spam folder too." }),
  );

  return (
    <>
      <EmptyState
        illustration={<IconBadge icon={MailCheck} size={64} />}
        title="Check your email"
        message={`We sent a link to ${email}. Open it on this phone within 15 minutes.`}
      />
      {resendAction.error && <Notice {...resendAction.error} />}
      <Button tone="neutral" label="Paste the link instead" onPress={() => setIsPasteOpen(true)} />
      <Button
        tone="neutral"
        label="Send it again"
        isBusy={resendAction.isBusy}
        onPress={() => resendAction.run(email)}
      />
      <TextButton label="Use a different address" onPress={onChangeAddress} />
      <Sheet title="Paste your link" isOpen={isPasteOpen} onClose={() => setIsPasteOpen(false)}>
        <PastedLinkForm onAccepted={() => setIsPasteOpen(false)} />
      </Sheet>
    </>
  );
}
