import type { ReactElement } from "react";

import { ApiError } from "@/api/errors";
import { EmptyState } from "@/components/feedback/EmptyState";
import { useAnnouncement } from "@/components/feedback/use-announcement";
import { RequestErrorView } from "@/features/errors/RequestErrorView";
import { useDescribeError } from "@/features/errors/use-describe-error";
import { useTranslate } from "@/i18n";

import { FoundHeadings } from "./FoundHeadings";

type PreviewErrorProps = { error: Error; onRetry: () => void; onChooseFile: () => void };

/** Offers to pick another file if the file is invalid, and a retry otherwise. */
export function PreviewError({ error, onRetry, onChooseFile }: PreviewErrorProps): ReactElement {
  const translate = useTranslate();
  const message = useDescribeError()(error);
  useAnnouncement(message);

  const isFileError = error instanceof ApiError && error.code.startsWith("import_");
  if (!isFileError) {
    return <RequestErrorView error={error} onRetry={onRetry} />;
  }
  return (
    <>
      {error.foundValues.length > 0 && <FoundHeadings headings={error.foundValues} />}
      <EmptyState
        icon="alert-circle-outline"
        iconColor="error"
        title={translate("imports.fileRefused")}
        message={message}
        action={{ label: translate("imports.chooseAnotherFile"), onPress: onChooseFile }}
      />
    </>
  );
}
