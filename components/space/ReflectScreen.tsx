import { useState, type ReactElement } from "react";
import { REFLECT_LINE } from "../../constants/spaceContent";
import { BreathingExercise } from "./BreathingExercise";
import { ExerciseEnding } from "./ExerciseEnding";
import { ExerciseScreen } from "./ExerciseScreen";

export function ReflectScreen(): ReactElement {
  const [isFinished, setIsFinished] = useState(false);

  return (
    <ExerciseScreen title="Reflect">
      {isFinished ? (
        <ExerciseEnding
          title={REFLECT_LINE}
          message="There is nothing to fix right now."
          repeatLabel="Breathe again"
          onRepeat={() => setIsFinished(false)}
        />
      ) : (
        <BreathingExercise onFinish={() => setIsFinished(true)} />
      )}
    </ExerciseScreen>
  );
}
