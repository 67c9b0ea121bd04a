import type { ReactElement } from "react";
import { LEVEL_LABELS, LEVELS } from "../../constants/levels";
import type { Field } from "../../types/form";
import { PickerField } from "../ui/PickerField";

const LEVEL_OPTIONS = LEVELS.map((level) => ({ value: level, label: LEVEL_LABELS[level] }));

type LevelFieldProps = { field: Field };

export function LevelField({ field }: LevelFieldProps): ReactElement {
  return <PickerField label="Competitive level" options={LEVEL_OPTIONS} {...field} />;
}
