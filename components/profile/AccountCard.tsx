import type { ReactElement } from "react";
import { useAccountSheet } from "../../hooks/profile/useAccountSheet";
import { AccountRows } from "./AccountRows";
import { AccountSheet } from "./AccountSheet";

export function AccountCard(): ReactElement {
  const accountSheet = useAccountSheet();

  return (
    <>
      <AccountRows onSelect={accountSheet.openStep} />
      <AccountSheet {...accountSheet} />
    </>
  );
}
