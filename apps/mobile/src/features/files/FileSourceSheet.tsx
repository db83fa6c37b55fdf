import type { ReactElement } from "react";

import { type MenuItem, MenuSheet } from "@/components/ui/MenuSheet";
import { useToast } from "@/components/ui/use-toast";
import type { PickerSheetProps } from "@/features/pickers/picker-sheet";
import { useTranslate } from "@/i18n";
import { pickDocument } from "@/lib/files/pick-document";
import { pickPhoto } from "@/lib/files/pick-photo";
import type { LocalFile } from "@/lib/files/types";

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
