import dayjs from "dayjs";
import type { ReactElement } from "react";

import { type MenuItem, MenuSheet } from "@/components/overlays/MenuSheet";
import type { SheetVisibilityProps } from "@/components/overlays/Sheet";
import { useShowPickerFailure } from "@/components/toasts/use-show-picker-failure";
import { useToast } from "@/components/toasts/use-toast";
import { MAX_ATTACHMENT_COUNT } from "@/domain/tables/field-limits";
import { useTranslate } from "@/i18n";
import { pickDocuments } from "@/platform/files/pick-document";
import { pickPhotos, takePhoto } from "@/platform/files/pick-photo";
import type { LocalFile } from "@/platform/files/types";

type FileSourceSheetProps = SheetVisibilityProps & {
  title: string;
  /** The number of files that one picker may select. */
  maxCount?: number;
  /** Is awaited for each file in turn, because it may open a dialog. */
  onSelect: (file: LocalFile) => Promise<void>;
  extraItems?: MenuItem[];
};

/** Offers the system's pickers. A cancelled picker selects nothing. */
export function FileSourceSheet({
  maxCount = MAX_ATTACHMENT_COUNT,
  onSelect,
  extraItems = [],
  ...sheetProps
}: FileSourceSheetProps): ReactElement {
  const translate = useTranslate();
  const showPickerFailure = useShowPickerFailure();
  const { showToast } = useToast();

  async function openPicker(pickFiles: () => Promise<LocalFile[]>): Promise<void> {
    const files = await pickFiles().catch((error: unknown) => {
      showPickerFailure(error, translate("uploads.pickerFailed"));
      return [];
    });
    if (files.length > maxCount) {
      showToast({ message: translate("uploads.tooMany", { count: maxCount }) });
    }
    for (const file of files.slice(0, maxCount)) {
      await onSelect(file);
    }
  }

  async function openCamera(): Promise<LocalFile[]> {
    const time = dayjs().format("YYYY-MM-DD HH.mm.ss");
    const photo = await takePhoto(translate("device.photoName", { time }));
    return photo ? [photo] : [];
  }

  return (
    <MenuSheet
      {...sheetProps}
      items={[
        {
          label: translate("uploads.sources.document"),
          icon: "folder-open-outline",
          onPress: () => openPicker(() => pickDocuments({ multiple: maxCount > 1 })),
        },
        {
          label: translate("uploads.sources.photo"),
          icon: "images-outline",
          onPress: () => openPicker(() => pickPhotos({ maxCount })),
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
