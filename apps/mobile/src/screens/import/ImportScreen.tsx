import { type ReactElement, useState } from "react";

import { StackScreen } from "@/components/layout/StackScreen";
import { useToast } from "@/components/toasts/use-toast";
import { useTranslate } from "@/i18n";
import { pickDocuments } from "@/platform/files/pick-document";
import type { LocalFile } from "@/platform/files/types";

import { FileImportView } from "./FileImportView";
import { ImportIntro } from "./ImportIntro";

export function ImportScreen(): ReactElement {
  const translate = useTranslate();
  const { showToast } = useToast();
  const [file, setFile] = useState<LocalFile | null>(null);

  function chooseFile(): void {
    pickDocuments().then(
      ([pickedFile]) => setFile((currentFile) => pickedFile ?? currentFile),
      () => showToast({ message: translate("imports.pickerFailed") }),
    );
  }

  return (
    <StackScreen title={translate("imports.title")}>
      {file ? (
        <FileImportView
          key={file.uri}
          file={file}
          onChooseFile={chooseFile}
          onClose={() => setFile(null)}
        />
      ) : (
        <ImportIntro onChooseFile={chooseFile} />
      )}
    </StackScreen>
  );
}
