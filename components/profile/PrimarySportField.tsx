import { useState, type ReactElement } from "react";
import type { Field } from "../../types/form";
import { getSport } from "../../utils/sports";
import { SportSheet } from "../sports/SportSheet";
import { SelectField } from "../ui/SelectField";

type PrimarySportFieldProps = { field: Field };

export function PrimarySportField({ field }: PrimarySportFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SelectField
        label="Primary sport"
        placeholder="Find your sport"
        valueLabel={field.value === "" ? undefined : getSport(field.value).name}
        error={field.error}
        onPress={() => setIsSheetOpen(true)}
      />
      <SportSheet
        isOpen={isSheetOpen}
        selectedIds={[field.value]}
        onSelect={field.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
