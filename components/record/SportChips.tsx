import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import { useAccount } from "../../context/MemberContext";
import { getSport } from "../../utils/sports";
import { SportSheet } from "../sports/SportSheet";
import { Chip } from "../ui/Chip";
import { ChipGroup } from "../ui/ChipGroup";
import { SectionLabel } from "../ui/SectionLabel";

type SportChipsProps = { selectedId: string | null; onSelect: (sportId: string) => void };

export function SportChips({ selectedId, onSelect }: SportChipsProps): ReactElement {
  const { primarySport, secondarySports } = useAccount().user;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sportIds = [...new Set([primarySport, ...secondarySports, selectedId])].filter((id) => id !== null);

  return (
    <View style={styles.section}>
      <SectionLabel>Sport</SectionLabel>
      <ChipGroup>
        {sportIds.map((id) => (
          <Chip
            key={id}
            role="radio"
            label={getSport(id).name}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
        <Chip label="Other" accessibilityLabel="Other sport" icon={ChevronDown} onPress={() => setIsSheetOpen(true)} />
      </ChipGroup>
      <SportSheet
        isOpen={isSheetOpen}
        selectedIds={selectedId === null ? [] : [selectedId]}
        onSelect={onSelect}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingBottom: spacing.md },
});
