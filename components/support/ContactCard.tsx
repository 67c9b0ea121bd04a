import { openURL } from "expo-linking";
import Globe from "lucide-react-native/icons/globe";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { SupportContact } from "../../constants/supportContacts";
import type { Tone } from "../../constants/theme";
import { Card } from "../ui/Card";
import { IconBadge } from "../ui/IconBadge";
import { Text } from "../ui/Text";
import { showToast } from "../ui/ToastHost";

type ContactCardProps = { contact: SupportContact; tone: Tone };

export function ContactCard({ contact: { name, action, url }, tone }: ContactCardProps): ReactElement {
  function openContact(): void {
    openURL(url).catch(() =>
      showToast({ title: "That didn't open", message: `You can use any other phone: ${action}.`, tone }),
    );
  }

  return (
    <Card onPress={openContact} style={styles.card}>
      <IconBadge icon={url.startsWith("tel:") ? Phone : Globe} tone={tone} />
      <View style={styles.text}>
        <Text variant="heading">{action}</Text>
        <Text variant="secondary" color="textSecondary">
          {name}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
});
