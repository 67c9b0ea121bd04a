import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { LEVEL_LABELS, LEVELS } from "../../constants/levels";
import { PickerField } from "../ui/PickerField";

const LEVEL_OPTIONS = LEVELS.map((level) => ({ value: level, label: LEVEL_LABELS[level] }));

export function LevelField(): ReactElement {
  const { field, fieldState } = useController<{ level: string }>({ name: "level" });

  return (
    <PickerField
      label="Competitive level"
      options={LEVEL_OPTIONS}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
