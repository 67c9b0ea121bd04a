import Crosshair from "lucide-react-native/icons/crosshair";
import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { spacing } from "../../constants/theme";
import { Icon } from "../ui/Icon";
import { AnnouncedText } from "./AnnouncedText";
import { ConcentricRings } from "./ConcentricRings";
import { Fade } from "./Fade";
import { easeToValue } from "./motion";

type ChosenAdjustmentProps = { adjustment: string; lifetimeMs: number };

export function ChosenAdjustment({ adjustment, lifetimeMs }: ChosenAdjustmentProps): ReactElement {
  const expansion = useSharedValue(1);

  useEffect(() => {
    expansion.set(easeToValue(0, lifetimeMs));
  }, [expansion, lifetimeMs]);

  return (
    <Fade lifetimeMs={lifetimeMs} style={styles.content}>
      <ConcentricRings expansion={expansion}>
        <Icon icon={Crosshair} color="space" size={40} />
      </ConcentricRings>
      <AnnouncedText variant="prompt" text={adjustment} />
    </Fade>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingBottom: spacing.xxl },
});
