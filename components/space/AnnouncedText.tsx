import type { ReactElement } from "react";
import type { TextVariant } from "../../constants/theme";
import { Text } from "../ui/Text";
import { useAnnouncement } from "../ui/useAnnouncement";
import { Fade } from "./Fade";

type AnnouncedTextProps = { text: string; variant: TextVariant; lifetimeMs?: number };

/** Fades in each new `text`, and has the screen reader speak it. */
export function AnnouncedText({ text, variant, lifetimeMs }: AnnouncedTextProps): ReactElement {
  useAnnouncement(text);

  return (
    <Fade key={text} lifetimeMs={lifetimeMs}>
      <Text variant={variant} align="center">
        {text}
      </Text>
    </Fade>
  );
}
