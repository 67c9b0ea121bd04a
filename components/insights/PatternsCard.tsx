import { Fragment, type ReactElement } from "react";
import type { Synthesis } from "../../api/types";
import { SYNTHESIS_HISTORY_DAY_COUNT } from "../../constants/insights";
import { Card } from "../ui/Card";
import { CardHeader } from "../ui/CardHeader";
import { Divider } from "../ui/Divider";
import { Text } from "../ui/Text";
import { MessageCard } from "./MessageCard";

type PatternsCardProps = { patterns: Synthesis["patterns"] };

export function PatternsCard({ patterns }: PatternsCardProps): ReactElement {
  if (patterns.length === 0) {
    return (
      <MessageCard
        title="Patterns"
        headline="No clear pattern yet."
        message="One appears only when it's unlikely to be chance. Rating your performance each time helps."
      />
    );
  }

  return (
    <Card>
      <CardHeader title="Patterns" note={`Last ${SYNTHESIS_HISTORY_DAY_COUNT} days`} />
      {patterns.map(({ factor, text }) => (
        <Fragment key={factor}>
          <Text variant="summary">{text}</Text>
          <Divider />
        </Fragment>
      ))}
      <Text variant="caption" color="textTertiary">
        These go together in your entries. That doesn&apos;t prove that one causes the other.
      </Text>
    </Card>
  );
}
