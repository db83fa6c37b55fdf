import { useMutation } from "@tanstack/react-query";

import { useDialog } from "@/components/dialogs/use-dialog";
import { useApiClient } from "@/data/auth/hooks";
import { useSendRequestAndSync } from "@/data/hooks/use-send-request-and-sync";
import type { FileVersion } from "@/domain/tables/rows";
import { useShowErrorToast } from "@/features/errors/use-show-error-toast";
import { useFormatters, useTranslate } from "@/i18n";

/** Returns a function that deletes an old version after a confirmation. It needs a connection. */
export function useDeleteVersion(): (version: FileVersion) => Promise<void> {
  const translate = useTranslate();
  const { formatBytes } = useFormatters();
  const showErrorToast = useShowErrorToast();
  const dialog = useDialog();
  const api = useApiClient();
  const sendRequestAndSync = useSendRequestAndSync();

  const { mutate } = useMutation({
    mutationFn: ({ fileId, version }: FileVersion) =>
      sendRequestAndSync(
        api.DELETE("/files/{file_id}/versions/{version_number}", {
          params: { path: { file_id: fileId, version_number: version } },
        }),
      ),
    onError: showErrorToast,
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
