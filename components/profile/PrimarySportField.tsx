import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { getSport } from "../../utils/sports";
import { SportSheet } from "../sports/SportSheet";
import { SelectField } from "../ui/SelectField";

type PrimarySportFieldProps = { name: string; onSelect?: (sportId: string) => void };

export function PrimarySportField({ name, onSelect }: PrimarySportFieldProps): ReactElement {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectSport(sportId: string): void {
    field.onChange(sportId);
    onSelect?.(sportId);
  }

  return (
    <>
      <SelectField
        label="Primary sport"
        placeholder="Find your sport"
        valueLabel={field.value === "" ? undefined : getSport(field.value).name}
        error={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      <SportSheet
        isOpen={isSheetOpen}
        selectedIds={[field.value]}
        onSelect={selectSport}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
