import type { ReactElement } from "react";

import { IconButton } from "@/components/buttons/IconButton";
import { useToast } from "@/components/toasts/use-toast";
import { useAccount } from "@/data/account/account-context";
import type { PendingUpload } from "@/data/uploads/pending-upload";
import { useTranslate } from "@/i18n";
import { openCopy } from "@/platform/files/share-file";
import { sizes } from "@/theme";

export function OpenUploadButton({ upload }: { upload: PendingUpload }): ReactElement | null {
  const translate = useTranslate();
  const { showToast } = useToast();
  const { uploadQueue } = useAccount();

  async function openUpload(): Promise<void> {
    const file = await uploadQueue.getContent(upload);
    if (file) {
      await openCopy(file.uri, file.name, file.mimeType);
    } else {
      showToast({ message: translate("uploads.failures.contentMissing") });
    }
  }

  if (upload.failure === "content_missing") {
    return null;
  }
  return (
    <IconButton
      icon="open-outline"
      size={sizes.iconMedium}
      color="primary"
      label={translate("uploads.open", { name: upload.name })}
      onPress={() => openUpload().catch(() => showToast({ message: translate("errors.unknown") }))}
    />
  );
}
