import Eye from "lucide-react-native/icons/eye";
import Server from "lucide-react-native/icons/server";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import Wind from "lucide-react-native/icons/wind";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";
import { Icon } from "../ui/Icon";
import { NavigationHeader } from "../ui/NavigationHeader";
import { Screen } from "../ui/Screen";
import { ScreenIntro } from "../ui/ScreenIntro";
import { Text } from "../ui/Text";

const SECTIONS = [
  {
    icon: Smartphone,
    title: "On this phone",
    text: "Your entries, ratings, feedback and recent recordings, so that your journal works without signal.",
  },
  {
    icon: Server,
    title: "On our server",
    text: "Your email address, profile and application, and a copy of every entry with its recording. That's where your words are written down and analysed, and how a new phone gets your journal back.",
  },
  {
    icon: Eye,
    title: "Who sees it",
    text: "Feedback is automatic, and nobody monitors your entries. The people who run the beta see your application, profile and number of active days. Other athletes see nothing.",
  },
  { icon: Wind, title: "In the Space", text: "Nothing. What you do there is never saved, scored or sent." },
  {
    icon: Trash,
    title: "When you delete",
    text: "Deleting an entry removes it and its recording from this phone and our server. Deleting your account removes everything, straight away.",
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<NavigationHeader title="Your privacy" />}>
      <ScreenIntro title="What we keep, and where" message="Warmdown has no ads and no tracking." />
      {SECTIONS.map(({ icon, title, text }) => (
        // Focusable, because the screen has no control through which a keyboard or switch could scroll it.
        <View key={title} accessible tabIndex={0}>
          <Card>
            <CardHeader title={title} color="accent" accessory={<Icon icon={icon} color="accent" size={18} />} />
            <Text color="textSecondary">{text}</Text>
          </Card>
        </View>
      ))}
    </Screen>
  );
}
