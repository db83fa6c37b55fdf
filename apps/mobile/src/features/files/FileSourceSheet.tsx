import dayjs from "dayjs";
import type { ReactElement } from "react";

import { type MenuItem, MenuSheet } from "@/components/overlays/MenuSheet";
import type { PickerSheetProps } from "@/components/overlays/picker-sheet";
import { useShowPickerFailure } from "@/components/toasts/use-show-picker-failure";
import { useTranslate } from "@/i18n";
import { pickDocument } from "@/platform/files/pick-document";
import { pickPhoto, takePhoto } from "@/platform/files/pick-photo";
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
  const showPickerFailure = useShowPickerFailure();

  async function openPicker(pickFile: () => Promise<LocalFile | null>): Promise<void> {
    const file = await pickFile().catch((error: unknown) =>
      showPickerFailure(error, translate("uploads.pickerFailed")),
    );
    if (file) {
      onSelect(file);
    }
  }

  function openCamera(): Promise<LocalFile | null> {
    return takePhoto(
      translate("device.photoName", { time: dayjs().format("YYYY-MM-DD HH.mm.ss") }),
    );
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
        {
          label: translate("device.takePhoto"),
          icon: "camera-outline",
          onPress: () => openPicker(openCamera),
        },
        ...extraItems,
      ]}
    />
  );
}
