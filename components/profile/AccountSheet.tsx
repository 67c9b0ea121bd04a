import type { ReactElement } from "react";
import type { AccountSheetState, AccountStep } from "../../hooks/profile/useAccountSheet";
import { Sheet } from "../ui/Sheet";
import { AccountRows } from "./AccountRows";
import { DeletionConfirmation } from "./DeletionConfirmation";
import { SignOutConfirmation } from "./SignOutConfirmation";

const TITLES: Record<AccountStep, string> = {
  menu: "Your account",
  signOut: "Sign out?",
  delete: "Delete your account?",
};

export function AccountSheet({ isOpen, step, openStep, closeSheet }: AccountSheetState): ReactElement {
  return (
    <Sheet title={TITLES[step]} isOpen={isOpen} onClose={closeSheet}>
      {step === "menu" && <AccountRows onSelect={openStep} />}
      {step === "signOut" && <SignOutConfirmation onCancel={closeSheet} />}
      {step === "delete" && <DeletionConfirmation onCancel={closeSheet} />}
    </Sheet>
  );
}
