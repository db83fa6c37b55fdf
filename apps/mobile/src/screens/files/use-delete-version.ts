import { useMutation } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { useDialog } from "@/components/dialogs/use-dialog";
import { useToast } from "@/components/toasts/use-toast";
import { useApiClient } from "@/data/auth/hooks";
import { useSyncControls } from "@/data/hooks/sync";
import type { FileVersion } from "@/domain/tables/rows";
import { useDescribeError } from "@/features/errors/use-describe-error";
import { useFormatters, useTranslate } from "@/i18n";

/** Returns a function that deletes an old version after a confirmation. It needs a connection. */
export function useDeleteVersion(): (version: FileVersion) => Promise<void> {
  const translate = useTranslate();
  const { formatBytes } = useFormatters();
  const describeError = useDescribeError();
  const dialog = useDialog();
  const { showToast } = useToast();
  const api = useApiClient();
  const { syncNow } = useSyncControls();

  const { mutate } = useMutation({
    mutationFn: ({ fileId, version }: FileVersion) =>
      unwrapResponse(
        api.DELETE("/files/{file_id}/versions/{version_number}", {
          params: { path: { file_id: fileId, version_number: version } },
        }),
      ),
    onSuccess: syncNow,
    onError: (error) => showToast({ message: describeError(error) }),
  });

  return async function confirmDeleteVersion(version) {
    const isConfirmed = await dialog.confirm({
      title: translate("files.version.deleteTitle", { version: version.version }),
      message: translate("files.version.deleteMessage", { size: formatBytes(version.sizeBytes) }),
      confirmLabel: translate("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(version);
    }
  };
}
