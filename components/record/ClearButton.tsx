import CircleX from "lucide-react-native/icons/circle-x";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { sizes } from "../../constants/theme";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

type ClearButtonProps = { fieldName: string; isDisabled: boolean; onPress: () => void };

/** Stays in the layout while disabled, so that the control beside it does not move under the finger. */
export function ClearButton({ fieldName, isDisabled, onPress }: ClearButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`Clear ${fieldName.toLowerCase()}`}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon icon={CircleX} color={isDisabled ? "outline" : "textTertiary"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "flex-end", justifyContent: "center", height: sizes.touchTarget },
});
