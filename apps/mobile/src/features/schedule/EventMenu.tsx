import { compact } from "es-toolkit";
import type { ReactElement } from "react";

import { type MenuItem, MenuSheet } from "@/components/overlays/MenuSheet";
import type { SheetVisibilityProps } from "@/components/overlays/Sheet";
import type { ScheduleItem } from "@/domain/schedule/items";
import { useTranslate } from "@/i18n";

import { useOpenItem } from "./navigation";
import { useRetryMenuItem } from "./use-retry-menu-item";
import { useScheduleActions } from "./use-schedule-actions";

type EventMenuProps = SheetVisibilityProps & { item: ScheduleItem };

export function EventMenu({ item, ...sheetProps }: EventMenuProps): ReactElement {
  const translate = useTranslate();
  const openItem = useOpenItem();
  const { removeItem } = useScheduleActions();
  const retryItem = useRetryMenuItem(item);
  const menuItems = compact<MenuItem | undefined>([
    retryItem,
    { label: translate("schedule.open"), icon: "open-outline", onPress: () => openItem(item) },
    {
      label: translate("common.delete"),
      icon: "trash-outline",
      isDestructive: true,
      onPress: () => removeItem(item),
    },
  ]);
  return <MenuSheet {...sheetProps} title={item.title} items={menuItems} />;
}
