import type { ReactElement } from "react";

import { IconButton } from "@/components/buttons/IconButton";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import { useTranslate } from "@/i18n";

import { AttachFileSheet } from "./AttachFileSheet";

export function AttachFileButton({ taskId }: { taskId: string }): ReactElement {
  const translate = useTranslate();
  const sheet = useSheetValue<string>();
  return (
    <>
      <IconButton
        icon="attach-outline"
        label={translate("files.attachFile")}
        onPress={() => sheet.openSheet(taskId)}
      />
      {sheet.value && <AttachFileSheet {...sheet.sheetProps} taskId={sheet.value} />}
    </>
  );
}
