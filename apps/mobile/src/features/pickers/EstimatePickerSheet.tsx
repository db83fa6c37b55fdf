import type { ReactElement } from "react";

import { MenuSheet } from "@/components/overlays/MenuSheet";
import type { PickerSheetProps } from "@/components/overlays/picker-sheet";
import { useFormatters, useTranslate } from "@/i18n";

const ESTIMATE_OPTIONS_MINUTES = [null, 15, 30, 45, 60, 90, 120, 180, 240];

export function EstimatePickerSheet({
  estimatedMinutes,
  onSelect,
  ...visibilityProps
}: PickerSheetProps<number | null> & { estimatedMinutes: number | null }): ReactElement {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  return (
    <MenuSheet
      {...visibilityProps}
      title={translate("taskDetail.add.estimate")}
      items={ESTIMATE_OPTIONS_MINUTES.map((minutes) => ({
        label: minutes === null ? translate("common.none") : formatDuration(minutes),
        isSelected: minutes === estimatedMinutes,
        onPress: () => onSelect(minutes),
      }))}
    />
  );
}
