import { router } from "expo-router";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import type { ReactElement } from "react";
import type { LocalEntry } from "../../types/journal";
import { SupportContacts } from "../support/SupportContacts";
import { TextButton } from "../ui/TextButton";
import { EntryHeadline } from "./EntryHeadline";
import { FailureNotice } from "./FailureNotice";
import { ProgressCard } from "./ProgressCard";
import { SuggestionsCard } from "./SuggestionsCard";

type EntryFeedbackProps = { entry: LocalEntry };

export function EntryFeedback({ entry }: EntryFeedbackProps): ReactElement {
  const { id, status, failReason, insight, transcriptEdited } = entry;

  if (status !== "analysed" || insight === null) {
    return (
      <>
        <EntryHeadline entry={entry} text={transcriptEdited ? "Your changes are saved." : "Saved. This day counts."} />
        {failReason === null ? <ProgressCard entry={entry} /> : <FailureNotice entryId={id} reason={failReason} />}
      </>
    );
  }

  return (
    <>
      {insight.kind === "suggestions" ? (
        <>
          <EntryHeadline entry={entry} label="Learning" text={insight.learning} />
          <SuggestionsCard insight={insight} />
        </>
      ) : (
        <>
          <EntryHeadline entry={entry} text={insight.learning} />
          <SupportContacts isEmergencyOnly={insight.kind === "medical"} />
        </>
      )}
      {insight.showSupportLink && insight.kind !== "support" && (
        <TextButton
          label="Having a hard time? Get support"
          color="space"
          align="flex-start"
          leadingIcon={HeartHandshake}
          onPress={() => router.navigate("/support")}
        />
      )}
    </>
  );
}
