import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Share from "lucide-react-native/icons/share";
import Shield from "lucide-react-native/icons/shield";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Account } from "../../api/types";
import { spacing } from "../../constants/theme";
import { useAccount } from "../../context/MemberContext";
import { useAreRemindersAvailable } from "../../hooks/profile/useAreRemindersAvailable";
import { getSport } from "../../utils/sports";
import { ListCard } from "../ui/ListCard";
import { ListRow } from "../ui/ListRow";
import { Screen } from "../ui/Screen";
import { SectionLabel } from "../ui/SectionLabel";
import { AccountCard } from "./AccountCard";
import { ExportSheet } from "./ExportSheet";
import { FoundingCard } from "./FoundingCard";
import { ProfileHeader } from "./ProfileHeader";

function formatSports({ primarySport, secondarySports }: Account["user"]): string {
  const primaryName = primarySport === null ? "" : getSport(primarySport).name;
  return secondarySports.length === 0 ? primaryName : `${primaryName} +${secondarySports.length}`;
}

export function ProfileScreen(): ReactElement {
  const { user, membership } = useAccount();
  const areRemindersAvailable = useAreRemindersAvailable();
  const [isExportOpen, setIsExportOpen] = useState(false);

  return (
    <Screen hasTabBar>
      <ProfileHeader />
      {membership && <FoundingCard membership={membership} />}
      <View style={styles.settings}>
        <SectionLabel>Settings</SectionLabel>
        <ListCard>
          <ListRow
            icon={Dumbbell}
            label="Sports"
            value={formatSports(user)}
            onPress={() => router.navigate("/settings/profile")}
          />
          {areRemindersAvailable && (
            <ListRow
              icon={Bell}
              label="Daily reminder"
              value={user.reminderTime ?? "Off"}
              onPress={() => router.navigate("/settings/reminder")}
            />
          )}
          <ListRow icon={Share} label="Export transcripts" onPress={() => setIsExportOpen(true)} />
          <ListRow icon={Shield} label="Your privacy" onPress={() => router.navigate("/settings/privacy")} />
          <ListRow icon={LifeBuoy} label="Get support" onPress={() => router.navigate("/support")} />
        </ListCard>
        <AccountCard />
      </View>
      <ExportSheet isOpen={isExportOpen} onClose={() => setIsExportOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  settings: { gap: spacing.md, paddingTop: spacing.sm },
});
