import type { ReactElement, ReactNode } from "react";
import { Card } from "../ui/Card";
import { SectionLabel } from "../ui/SectionLabel";
import { Text } from "../ui/Text";

type MessageCardProps = { title: string; headline: string; message: string; children?: ReactNode };

/** Stands in for a card that has no content yet. */
export function MessageCard({ title, headline, message, children }: MessageCardProps): ReactElement {
  return (
    <Card>
      <SectionLabel>{title}</SectionLabel>
      <Text variant="transcript">{headline}</Text>
      {children}
      <Text variant="secondary" color="textSecondary">
        {message}
      </Text>
    </Card>
  );
}
