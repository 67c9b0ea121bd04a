import type { ReactElement } from "react";
import type { ColorName } from "../../constants/theme";
import { Text } from "./Text";

type SectionLabelProps = { children: string; color?: ColorName };

export function SectionLabel({ children, color = "textTertiary" }: SectionLabelProps): ReactElement {
  return (
    <Text role="heading" variant="label" color={color}>
      {children}
    </Text>
  );
}
