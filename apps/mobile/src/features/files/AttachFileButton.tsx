import { type ReactElement, useState } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { useTranslate } from "@/i18n";

import { AttachFileSheet } from "./AttachFileSheet";

export function AttachFileButton({ taskId }: { taskId: string }): ReactElement {
  const translate = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="attach-outline"
        label={translate("files.attachFile")}
        onPress={() => setIsOpen(true)}
      />
      <AttachFileSheet taskId={taskId} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
