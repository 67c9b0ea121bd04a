import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";
import type { TextVariant } from "../../constants/theme";
import { Text } from "../ui/Text";
import { Fade } from "./Fade";

type AnnouncedTextProps = { text: string; variant: TextVariant; lifetimeMs?: number };

/** Fades in each new `text`, and has the screen reader speak it. */
export function AnnouncedText({ text, variant, lifetimeMs }: AnnouncedTextProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <Fade key={text} lifetimeMs={lifetimeMs}>
      <Text variant={variant} align="center">
        {text}
      </Text>
    </Fade>
  );
}
