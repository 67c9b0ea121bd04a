import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../constants/theme";
import { useServices } from "../../context/ServicesContext";
import { useSession } from "../../context/SessionContext";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import type { IdentityProvider } from "../../services/identityProvider";
import { Notice } from "../ui/Notice";
import { Spinner } from "../ui/Spinner";
import { Text } from "../ui/Text";

const PROVIDER_ERROR = { title: "That sign-in didn't finish", message: "Try again, or sign in with your email." };

export function ProviderButtons(): ReactElement | null {
  const { identityProviders } = useServices();
  const session = useSession();

  const signInAction = useAsyncAction(async (provider: IdentityProvider) => {
    const credentials = await provider.requestCredentials();
    if (credentials !== null) {
      await session.signIn(credentials);
    }
  }, PROVIDER_ERROR);

  if (identityProviders.length === 0) {
    return null;
  }

  return (
    <>
      <View style={styles.separator}>
        <View style={styles.line} />
        {signInAction.isBusy && <Spinner />}
        <Text accessibilityLiveRegion="polite" variant="secondary" color="textTertiary">
          {signInAction.isBusy ? "Signing you in" : "or"}
        </Text>
        <View style={styles.line} />
      </View>
      {signInAction.error && <Notice {...signInAction.error} />}
      {identityProviders.map((provider) => (
        <provider.Button key={provider.name} onPress={() => signInAction.run(provider)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.sm },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
});
