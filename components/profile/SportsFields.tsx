import union from "lodash/union";
import without from "lodash/without";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { MAX_SECONDARY_SPORTS } from "../../constants/limits";
import { spacing } from "../../constants/theme";
import { getSport } from "../../utils/sports";
import { SportSheet } from "../sports/SportSheet";
import { Chip } from "../ui/Chip";
import { ChipGroup } from "../ui/ChipGroup";
import { SectionLabel } from "../ui/SectionLabel";
import { PrimarySportField } from "./PrimarySportField";

type SportValues = { primarySport: string; secondarySports: string[] };

/** The primary sport and the secondary ones. A sport is never in both. */
export function SportsFields(): ReactElement {
  const primaryId = useWatch<SportValues, "primarySport">({ name: "primarySport" });
  const { value: secondaryIds, onChange } = useController<SportValues, "secondarySports">({
    name: "secondarySports",
  }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addSecondarySport(sportId: string): void {
    onChange(without(union(secondaryIds, [sportId]), primaryId));
  }

  function removeSecondarySport(sportId: string): void {
    onChange(without(secondaryIds, sportId));
  }

  return (
    <>
      <PrimarySportField name="primarySport" onSelect={removeSecondarySport} />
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
