import type { ReactElement } from "react";

import { ConnectionError } from "@/api/errors";
import { Button, type LabeledAction } from "@/components/buttons/Button";
import { ErrorMessage } from "@/components/feedback/ErrorMessage";
import { useTranslate } from "@/i18n";

import { useDescribeError } from "./use-describe-error";

type SubmitButtonProps = LabeledAction & {
  isPending: boolean;
  isDestructive?: boolean;
  /** A failure that does not belong to one field. */
  error: Error | null;
};

export function SubmitButton({
  label,
  isPending,
  isDestructive,
  error,
  onPress,
}: SubmitButtonProps): ReactElement {
  const translate = useTranslate();
  const describeError = useDescribeError();
  return (
    <>
      {error && <ErrorMessage message={describeError(error)} />}
      <Button
        variant={isDestructive ? "destructive" : "primary"}
        label={error instanceof ConnectionError ? translate("auth.tryAgain") : label}
        isLoading={isPending}
        onPress={onPress}
      />
    </>
  );
}
