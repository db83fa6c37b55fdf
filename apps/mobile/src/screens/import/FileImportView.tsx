import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { ErrorMessage } from "@/components/feedback/ErrorMessage";
import { Skeleton } from "@/components/feedback/Skeleton";
import { useCurrentUser } from "@/data/hooks/rows";
import type { User } from "@/domain/tables/rows";
import { useDescribeError } from "@/features/errors/use-describe-error";
import { TransferProgressCard } from "@/features/files/TransferProgressCard";
import { useTranslate } from "@/i18n";
import type { LocalFile } from "@/platform/files/types";

import { ExportTooLarge } from "./ExportTooLarge";
import { FileImportLayout } from "./FileImportLayout";
import { listImportChanges } from "./import-changes";
import { ImportPreview } from "./ImportPreview";
import { ImportProgress } from "./ImportProgress";
import { ImportSuccess } from "./ImportSuccess";
import { PreviewError } from "./PreviewError";
import { type ImportResult, useFileImport } from "./use-file-import";

type FileImportViewProps = { file: LocalFile; onChooseFile: () => void; onClose: () => void };

/** An upgrade on the Plan screen raises the limits without another upload. */
function omitLiftedLimits(result: ImportResult, user: User): ImportResult {
  return {
    ...result,
    exceededOpenTaskLimit: user.openTaskLimit === null ? null : result.exceededOpenTaskLimit,
    exceededStorageLimits: result.exceededStorageLimits
      .map((notice) => ({ ...notice, limit: user[notice.name] }))
      .filter(({ total, limit }) => total > limit),
  };
}

/** Renders the preview of one file's import, and then its result. */
export function FileImportView({ file, onChooseFile, onClose }: FileImportViewProps): ReactElement {
  const translate = useTranslate();
  const describeError = useDescribeError();
  const user = useCurrentUser();
  const { isTooLarge, preview, commit, uploadProgress, restore } = useFileImport(file);

  if (commit.isSuccess) {
    return <ImportSuccess changes={listImportChanges(commit.data)} onImportAnother={onClose} />;
  }
  if (isTooLarge) {
    return (
      <FileImportLayout file={file}>
        <ExportTooLarge onChooseFile={onChooseFile} />
      </FileImportLayout>
    );
  }
  if (!preview.isSuccess) {
    return (
      <FileImportLayout file={file}>
        {preview.isError ? (
          <PreviewError
            error={preview.error}
            onRetry={() => void preview.refetch()}
            onChooseFile={onChooseFile}
          />
        ) : (
          <>
            <TransferProgressCard
              title={translate("imports.checking")}
              progress={uploadProgress}
              onCancel={onClose}
            />
            <Skeleton rowCount={3} />
          </>
        )}
      </FileImportLayout>
    );
  }

  const result = omitLiftedLimits(preview.data, user);
  const isOverLimit =
    result.exceededOpenTaskLimit !== null || result.exceededStorageLimits.length > 0;
  const changes = listImportChanges(result);
  const hasChanges = changes.length > 0;
  const footer = commit.isPending ? (
    <ImportProgress uploadProgress={uploadProgress} restore={restore} />
  ) : (
    <>
      {commit.isError && <ErrorMessage message={describeError(commit.error)} />}
      {isOverLimit && (
        <Button
          label={translate("imports.limit.action")}
          onPress={() => router.navigate("/plan")}
        />
      )}
      {hasChanges && !isOverLimit && (
        <Button label={translate("imports.confirm")} onPress={() => commit.mutate()} />
      )}
      <Button
        variant={hasChanges ? "plain" : "tinted"}
        label={translate("imports.chooseAnotherFile")}
        onPress={onChooseFile}
      />
    </>
  );

  return (
    <FileImportLayout file={file} format={result.format} footer={footer}>
      <ImportPreview result={result} changes={changes} />
    </FileImportLayout>
  );
}
