import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { colors } from "../../constants/theme";
import { Card } from "../ui/Card";

type SpaceCardProps = { children: ReactNode; onPress: () => void; style?: StyleProp<ViewStyle> };

export function SpaceCard({ children, onPress, style }: SpaceCardProps): ReactElement {
  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Soft);
    onPress();
  }

  return (
    <Card onPress={handlePress} style={[styles.card, style]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.spaceCard, borderColor: colors.spaceCardBorder },
});
