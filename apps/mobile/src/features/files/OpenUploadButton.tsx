import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { useToast } from "@/components/ui/use-toast";
import { useAccount } from "@/data/account-context";
import type { PendingUpload } from "@/data/uploads/pending-upload";
import { useTranslate } from "@/i18n";
import { shareCopy } from "@/lib/share-file";

export function OpenUploadButton({ upload }: { upload: PendingUpload }): ReactElement | null {
  const translate = useTranslate();
  const { showToast } = useToast();
  const { uploadQueue } = useAccount();

  async function openUpload(): Promise<void> {
    const file = await uploadQueue.getContent(upload);
    if (file) {
      await shareCopy(file.uri, file.name, file.mimeType);
    } else {
      showToast({ message: translate("uploads.failures.contentMissing") });
    }
  }

  if (upload.failure === "content_missing") {
    return null;
  }
  return (
    <Button
      size="small"
      variant="plain"
      label={translate("files.open")}
      onPress={() => openUpload().catch(() => showToast({ message: translate("errors.unknown") }))}
    />
  );
}
