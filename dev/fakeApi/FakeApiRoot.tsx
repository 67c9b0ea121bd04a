import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppRoot } from "../../AppRoot";
import { TextButton } from "../../components/ui/TextButton";
import { colors, spacing } from "../../constants/theme";
import type { Services } from "../../services/services";
import { createTestAccountProvider } from "../identity/testAccountProvider";
import { FakeNetworkMonitor } from "../standIns/FakeNetworkMonitor";
import { MemoryKeyValueStorage } from "../standIns/MemoryKeyValueStorage";
import { MemoryTokenStorage } from "../standIns/MemoryTokenStorage";
import { FakeApi, type Fault } from "./FakeApi";
import { seedTestAccounts } from "./seedTestAccounts";

const CONDITIONS: Record<string, Fault | null> = {
  Normal: null,
  Slow: { type: "delay", delayMs: 4_000 },
  Offline: { type: "offline" },
  Refusing: { type: "refusal", status: 400, code: "invalid_request" },
};

const fakeApi = new FakeApi();
const testAccounts = seedTestAccounts(fakeApi);
const networkMonitor = new FakeNetworkMonitor();

// The fake API forgets everything on reload, so the phone's storage must too.
const fakeApiServices = {
  fetch: fakeApi.fetch,
  identityProviders: [createTestAccountProvider(async () => testAccounts)],
  networkMonitor,
  keyValueStorage: new MemoryKeyValueStorage(),
  tokenStorage: new MemoryTokenStorage(),
};

type FakeApiRootProps = { services: Services };

/** The app on the fake API, above a bar that sets the simulated network condition. */
export function FakeApiRoot({ services }: FakeApiRootProps): ReactElement {
  const [selectedName, setSelectedName] = useState("Normal");

  function selectCondition(name: string, fault: Fault | null): void {
    setSelectedName(name);
    fakeApi.setFault(fault);
    networkMonitor.setOnline(fault?.type !== "offline");
  }

  return (
    <View style={styles.root}>
      <AppRoot services={{ ...services, ...fakeApiServices }} />
      <View style={styles.bar}>
        {Object.entries(CONDITIONS).map(([name, fault]) => (
          <TextButton
            key={name}
            label={name}
            color={name === selectedName ? "accent" : "textSecondary"}
            onPress={() => selectCondition(name, fault)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  bar: {
    flexDirection: "row",
    justifyContent: "space-evenly",
    paddingBottom: spacing.lg,
    backgroundColor: colors.raised,
  },
});
