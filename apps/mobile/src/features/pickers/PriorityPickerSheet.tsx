import type { ReactElement } from "react";

import { MenuSheet } from "@/components/overlays/MenuSheet";
import type { PickerSheetProps } from "@/components/overlays/picker-sheet";
import { DEFAULT_PRIORITY, PRIORITIES } from "@/domain/tables/priority";
import { useTranslate } from "@/i18n";
import { getPriorityColor, useTheme } from "@/theme";

import { useDescribePriority } from "./use-describe-priority";

type PriorityPickerSheetProps = PickerSheetProps<number> & { priority?: number };

export function PriorityPickerSheet({
  isOpen,
  onClose,
  priority,
  onSelect,
}: PriorityPickerSheetProps): ReactElement {
  const translate = useTranslate();
  const { colors } = useTheme();
  const describePriority = useDescribePriority();

  return (
    <MenuSheet
      isOpen={isOpen}
      onClose={onClose}
      title={translate("pickers.priority.title")}
      items={PRIORITIES.map((level) => ({
        label: describePriority(level),
        icon: level === DEFAULT_PRIORITY ? "flag-outline" : "flag",
        iconColor: getPriorityColor(colors, level),
        isSelected: level === priority,
        onPress: () => onSelect(level),
      }))}
    />
  );
}
