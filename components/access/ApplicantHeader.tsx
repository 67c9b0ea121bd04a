import { useNavigationState, useRoute } from "expo-router/react-navigation";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useAccountSheet } from "../../hooks/profile/useAccountSheet";
import { AccountSheet } from "../profile/AccountSheet";
import { IconButton } from "../ui/IconButton";
import { NavigationHeader } from "../ui/NavigationHeader";

/** An applicant has no Profile tab, so the header leads to sign-out and deletion. */
export function ApplicantHeader(): ReactElement {
  const route = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.name === route.name);
  const accountSheet = useAccountSheet();

  return (
    <>
      <NavigationHeader
        exit={isFirstRoute ? "none" : "back"}
        action={
          <IconButton
            icon={UserRound}
            label="Your account"
            color="textSecondary"
            onPress={() => accountSheet.openStep("menu")}
          />
        }
      />
      <AccountSheet {...accountSheet} />
    </>
  );
}
