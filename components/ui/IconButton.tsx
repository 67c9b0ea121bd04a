import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "../../constants/theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonProps = { icon: LucideIcon; label: string; onPress: () => void; color?: ColorName };

export function IconButton({ icon, label, onPress, color = "textPrimary" }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon icon={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});
