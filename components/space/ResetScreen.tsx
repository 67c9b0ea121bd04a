import { useEffect, useState, type ReactElement } from "react";
import { AdjustmentList } from "./AdjustmentList";
import { ChosenAdjustment } from "./ChosenAdjustment";
import { ExerciseEnding } from "./ExerciseEnding";
import { ExerciseScreen } from "./ExerciseScreen";

const DISPLAY_DURATION_MS = 6_000;

type ResetStep = { name: "choose" } | { name: "show"; adjustment: string } | { name: "end" };

export function ResetScreen(): ReactElement {
  const [step, setStep] = useState<ResetStep>({ name: "choose" });

  useEffect(() => {
    if (step.name === "show") {
      const timer = setTimeout(() => setStep({ name: "end" }), DISPLAY_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [step]);

  return (
    <ExerciseScreen title="Reset">
      {step.name === "choose" && <AdjustmentList onChoose={(adjustment) => setStep({ name: "show", adjustment })} />}
      {step.name === "show" && <ChosenAdjustment adjustment={step.adjustment} lifetimeMs={DISPLAY_DURATION_MS} />}
      {step.name === "end" && (
        <ExerciseEnding
          title="Take it with you."
          message="Nothing here was saved."
          repeatLabel="Choose another"
          onRepeat={() => setStep({ name: "choose" })}
        />
      )}
    </ExerciseScreen>
  );
}
