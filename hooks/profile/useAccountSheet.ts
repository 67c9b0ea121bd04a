import { useState } from "react";

export type AccountStep = "menu" | "signOut" | "delete";

export type AccountSheetState = {
  isOpen: boolean;
  step: AccountStep;
  openStep: (step: AccountStep) => void;
  closeSheet: () => void;
};

/** `step` keeps its value after closing, so that the content does not change while the sheet fades out. */
export function useAccountSheet(): AccountSheetState {
  const [isOpen, setIsOpen] = useState(false);
  const [step, setStep] = useState<AccountStep>("menu");

  function openStep(nextStep: AccountStep): void {
    setStep(nextStep);
    setIsOpen(true);
  }

  return { isOpen, step, openStep, closeSheet: () => setIsOpen(false) };
}
