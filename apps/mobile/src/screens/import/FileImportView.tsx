import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { ErrorMessage } from "@/components/feedback/ErrorMessage";
import { Skeleton } from "@/components/feedback/Skeleton";
import { useCurrentUser } from "@/data/hooks/rows";
import { useDescribeError } from "@/features/errors/use-describe-error";
import { TransferProgressCard } from "@/features/files/TransferProgressCard";
import { useTranslate } from "@/i18n";
import type { LocalFile } from "@/platform/files/types";

import { FileImportLayout } from "./FileImportLayout";
import { listImportChanges } from "./import-changes";
import { ImportPreview } from "./ImportPreview";
import { ImportSuccess } from "./ImportSuccess";
import { PreviewError } from "./PreviewError";
import { useFileImport } from "./use-file-import";

type FileImportViewProps = { file: LocalFile; onChooseFile: () => void; onClose: () => void };

/** Renders the preview of one file's import, and then its result. */
export function FileImportView({ file, onChooseFile, onClose }: FileImportViewProps): ReactElement {
  const translate = useTranslate();
  const describeError = useDescribeError();
  const { openTaskLimit } = useCurrentUser();
  const { preview, commit, uploadProgress } = useFileImport(file);

  if (commit.isSuccess) {
    return <ImportSuccess changes={listImportChanges(commit.data)} onImportAnother={onClose} />;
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

  // An upgrade on the Plan screen removes the limit without another upload.
  const exceededLimit = openTaskLimit === null ? null : preview.data.exceededOpenTaskLimit;
  const changes = listImportChanges(preview.data);
  const hasChanges = changes.length > 0;
  const footer = commit.isPending ? (
    <TransferProgressCard title={translate("imports.importing")} progress={uploadProgress} />
  ) : (
    <>
      {commit.isError && <ErrorMessage message={describeError(commit.error)} />}
      {exceededLimit && (
        <Button
          label={translate("imports.limit.action")}
          onPress={() => router.navigate("/plan")}
        />
      )}
      {hasChanges && !exceededLimit && (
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
    <FileImportLayout file={file} format={preview.data.format} footer={footer}>
      <ImportPreview
        result={{ ...preview.data, exceededOpenTaskLimit: exceededLimit }}
        changes={changes}
      />
    </FileImportLayout>
  );
}
