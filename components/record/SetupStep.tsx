import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { EntryType } from "../../api/types";
import { ENTRY_TYPES } from "../../constants/entryTypes";
import type { ErrorMessage } from "../../constants/errorMessages";
import { spacing } from "../../constants/theme";
import { NavigationHeader } from "../ui/NavigationHeader";
import { Notice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";
import { useIsCompactHeight } from "../ui/useIsCompactHeight";
import { EntryTypeCard } from "./EntryTypeCard";
import { SportChips } from "./SportChips";

type SetupStepProps = {
  sportId: string | null;
  error: ErrorMessage | null;
  onSelectSport: (sportId: string) => void;
  onStart: (type: EntryType, sportId: string) => void;
};

export function SetupStep({ sportId, error, onSelectSport, onStart }: SetupStepProps): ReactElement {
  const isCompact = useIsCompactHeight();

  return (
    <Screen header={<NavigationHeader exit="close" title="New entry" />}>
      <Text
        role="heading"
        variant={isCompact ? "learning" : "prompt"}
        style={[styles.title, isCompact && styles.compactTitle]}
      >
        What are you logging?
      </Text>
      {error && <Notice {...error} />}

      <SportChips selectedId={sportId} onSelect={onSelectSport} />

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
  compactTitle: { paddingTop: spacing.md },
});
