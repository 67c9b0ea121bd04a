import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { EntryType } from "../../api/types";
import { ENTRY_TYPES } from "../../constants/entryTypes";
import type { ErrorMessage } from "../../constants/errorMessages";
import { spacing } from "../../constants/theme";
import { useAccount } from "../../context/MemberContext";
import { NavigationHeader } from "../ui/NavigationHeader";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";
import { EntryTypeCard } from "./EntryTypeCard";
import { SportChips } from "./SportChips";

type SetupStepProps = { error: ErrorMessage | null; onStart: (type: EntryType, sportId: string) => void };

export function SetupStep({ error, onStart }: SetupStepProps): ReactElement {
  const [sportId, setSportId] = useState(useAccount().user.primarySport);

  return (
    <Screen header={<NavigationHeader exit="close" title="New entry" />}>
      <Text role="heading" variant="prompt" style={styles.title}>
        What are you logging?
      </Text>
      {error && <Notice {...error} />}

      <SportChips selectedId={sportId} onSelect={setSportId} />

      {sportId !== null && (
        <>
          <SectionLabel>Tap to start recording</SectionLabel>
          {ENTRY_TYPES.map((type) => (
            <EntryTypeCard key={type} type={type} onPress={() => onStart(type, sportId)} />
          ))}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, maxWidth: 280, paddingTop: spacing.xl },
});
