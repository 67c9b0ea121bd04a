import type { ReactElement } from "react";
import { NavigationHeader } from "../ui/NavigationHeader";

const STEP_COUNT = 3;

type OnboardingHeaderProps = { stepNumber: number; onBack?: () => void };

export function OnboardingHeader({ stepNumber, onBack }: OnboardingHeaderProps): ReactElement {
  return (
    <NavigationHeader
      title={`Step ${stepNumber} of ${STEP_COUNT}`}
      exit={stepNumber === 1 ? "none" : "back"}
      onExit={onBack}
    />
  );
}
