import FlaskConical from "lucide-react-native/icons/flask-conical";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Notice } from "../../components/ui/Notice";
import { Sheet } from "../../components/ui/Sheet";
import { Text } from "../../components/ui/Text";
import { ERROR_MESSAGES } from "../../constants/errorMessages";
import { useAsyncAction } from "../../hooks/useAsyncAction";

export type TestAccount = { id: string; name: string; description: string };

type TestAccountChooserProps = { listAccounts: () => Promise<TestAccount[]>; onSelect: (accountId: string) => void };

export function TestAccountChooser({ listAccounts, onSelect }: TestAccountChooserProps): ReactElement {
  const [accounts, setAccounts] = useState<TestAccount[]>([]);
  const [isOpen, setIsOpen] = useState(false);

  const openAction = useAsyncAction(async () => {
    setAccounts(await listAccounts());
    setIsOpen(true);
  }, ERROR_MESSAGES.unreachable);

  function selectAccount(accountId: string): void {
    setIsOpen(false);
    onSelect(accountId);
  }

  return (
    <>
      <Button
        tone="neutral"
        icon={FlaskConical}
        label="Use a test account"
        isBusy={openAction.isBusy}
        onPress={openAction.run}
      />
      {openAction.error && <Notice {...openAction.error} />}
      <Sheet title="Test accounts" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {accounts.map(({ id, name, description }) => (
          <Card key={id} onPress={() => selectAccount(id)}>
            <View>
              <Text variant="heading">{name}</Text>
              <Text variant="secondary" color="textSecondary">
                {description}
              </Text>
            </View>
          </Card>
        ))}
      </Sheet>
    </>
  );
}
