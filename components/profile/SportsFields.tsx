import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_SECONDARY_SPORTS } from "../../constants/limits";
import { spacing } from "../../constants/theme";
import type { Field } from "../../types/form";
import { getSport } from "../../utils/sports";
import { SportSheet } from "../sports/SportSheet";
import { Chip } from "../ui/Chip";
import { ChipGroup } from "../ui/ChipGroup";
import { SectionLabel } from "../ui/SectionLabel";
import { PrimarySportField } from "./PrimarySportField";

type SportsFieldsProps = { primaryField: Field; secondaryField: Field<string[]> };

/** The primary sport and the secondary ones. A sport is never in both. */
export function SportsFields({ primaryField, secondaryField }: SportsFieldsProps): ReactElement {
  const primaryId = primaryField.value;
  const secondaryIds = secondaryField.value;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectPrimarySport(sportId: string): void {
    primaryField.onChange(sportId);
    removeSecondarySport(sportId);
  }

  function addSecondarySport(sportId: string): void {
    if (sportId !== primaryId && !secondaryIds.includes(sportId)) {
      secondaryField.onChange([...secondaryIds, sportId]);
    }
  }

  function removeSecondarySport(sportId: string): void {
    secondaryField.onChange(secondaryIds.filter((id) => id !== sportId));
  }

  return (
    <>
      <PrimarySportField field={{ ...primaryField, onChange: selectPrimarySport }} />
      <View style={styles.secondarySports}>
        <SectionLabel>{`Other sports · up to ${MAX_SECONDARY_SPORTS}, optional`}</SectionLabel>
        <ChipGroup>
          {secondaryIds.map(getSport).map(({ id, name }) => (
            <Chip
              key={id}
              isSelected
              icon={X}
              label={name}
              accessibilityLabel={`Remove ${name}`}
              onPress={() => removeSecondarySport(id)}
            />
          ))}
          {secondaryIds.length < MAX_SECONDARY_SPORTS && (
            <Chip icon={Plus} label="Add a sport" onPress={() => setIsSheetOpen(true)} />
          )}
        </ChipGroup>
      </View>
      <SportSheet
        isOpen={isSheetOpen}
        selectedIds={[primaryId, ...secondaryIds]}
        onSelect={addSecondarySport}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  secondarySports: { gap: spacing.sm },
});
