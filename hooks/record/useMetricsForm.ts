import { useState } from "react";
import { useJournalState } from "../../context/MemberContext";
import type { Draft, Metrics } from "../../types/journal";
import { getLocalDate } from "../../utils/dates";

type MetricValues = Record<keyof Metrics, number | null>;

type MetricsForm = {
  values: MetricValues;
  setValue: (name: keyof Metrics, value: number | null) => void;
  /** Null until the four required ratings have a value. */
  metrics: Metrics | null;
};

function toMetrics(values: MetricValues): Metrics | null {
  const { sleepQuality, soreness, nutrition, mentalEnergy } = values;
  if (sleepQuality === null || soreness === null || nutrition === null || mentalEnergy === null) {
    return null;
  }

  return { ...values, sleepQuality, soreness, nutrition, mentalEnergy };
}

/** Values start empty, so that a default never becomes data. Only sleep carries over from an entry on the same date. */
export function useMetricsForm(draft: Draft): MetricsForm {
  const localDate = getLocalDate(draft.recordedAt);
  const sameDayEntry = useJournalState((state) => state.entries.find((entry) => entry.localDate === localDate));

  const [values, setValues] = useState<MetricValues>({
    sleepQuality: sameDayEntry?.sleepQuality ?? null,
    sleepHours: sameDayEntry?.sleepHours ?? null,
    soreness: null,
    nutrition: null,
    mentalEnergy: null,
    performance: null,
  });

  return {
    values,
    setValue: (name, value) => setValues((currentValues) => ({ ...currentValues, [name]: value })),
    metrics: toMetrics(values),
  };
}
