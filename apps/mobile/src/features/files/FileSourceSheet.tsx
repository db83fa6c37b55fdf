import type { ReactElement } from "react";

import { type MenuItem, MenuSheet } from "@/components/overlays/MenuSheet";
import type { PickerSheetProps } from "@/components/overlays/picker-sheet";
import { useToast } from "@/components/toasts/use-toast";
import { useTranslate } from "@/i18n";
import { pickDocument } from "@/platform/files/pick-document";
import { pickPhoto } from "@/platform/files/pick-photo";
import type { LocalFile } from "@/platform/files/types";

type FileSourceSheetProps = PickerSheetProps<LocalFile> & {
  title: string;
  extraItems?: MenuItem[];
};

/** Offers the system's pickers. A cancelled picker selects nothing. */
export function FileSourceSheet({
  onSelect,
  extraItems = [],
  ...sheetProps
}: FileSourceSheetProps): ReactElement {
  const translate = useTranslate();
  const { showToast } = useToast();

  async function openPicker(pickFile: () => Promise<LocalFile | null>): Promise<void> {
    const file = await pickFile().catch(() =>
      showToast({ message: translate("uploads.pickerFailed") }),
    );
    if (file) {
      onSelect(file);
    }
  }

  return (
    <MenuSheet
      {...sheetProps}
      items={[
        {
          label: translate("uploads.sources.document"),
          icon: "folder-open-outline",
          onPress: () => openPicker(pickDocument),
        },
        {
          label: translate("uploads.sources.photo"),
          icon: "images-outline",
          onPress: () => openPicker(pickPhoto),
        },
        ...extraItems,
      ]}
    />
  );
}
