import { mapValues } from "lodash-es";
import { fillTemplate } from "../analysis/feedback/templates.ts";

export type TextValues = Record<string, string | number>;

/** Replaces each `{name}` in `template`. A placeholder without a value is a bug in the wording files. */
export function formatText(template: string, values: TextValues): string {
  const text = fillTemplate(template, mapValues(values, String));
  if (text === null) throw new Error(`template "${template}" needs more than ${Object.keys(values).join(", ")}`);

  return text;
}
