import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useAccount } from "../../context/MemberContext";
import type { AccountStep } from "../../hooks/profile/useAccountSheet";
import { ListCard } from "../ui/ListCard";
import { ListRow } from "../ui/ListRow";
import { Text } from "../ui/Text";

type AccountRowsProps = { onSelect: (step: AccountStep) => void };

export function AccountRows({ onSelect }: AccountRowsProps): ReactElement {
  const { email } = useAccount().user;

  return (
    <>
      <ListCard>
        <ListRow icon={LogOut} label="Sign out" onPress={() => onSelect("signOut")} />
        <ListRow isDestructive icon={Trash} label="Delete account and all data" onPress={() => onSelect("delete")} />
      </ListCard>
      {email !== null && (
        <Text variant="caption" color="textTertiary" align="center">
          Signed in as {email}
        </Text>
      )}
    </>
  );
}
