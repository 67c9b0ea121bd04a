import type { ReactElement } from "react";
import type { ErrorMessage } from "../../constants/errorMessages";
import { Button } from "./Button";
import { Notice } from "./Notice";

type RetryNoticeProps = { error: ErrorMessage; onRetry: () => void };

export function RetryNotice({ error, onRetry }: RetryNoticeProps): ReactElement {
  return <Notice {...error} action={<Button tone="neutral" label="Try again" onPress={onRetry} />} />;
}
