import { compact } from "es-toolkit";
import type { ReactElement } from "react";

import { type MenuItem, MenuSheet } from "@/components/overlays/MenuSheet";
import type { SheetVisibilityProps } from "@/components/overlays/Sheet";
import type { EventItem } from "@/domain/schedule/items";
import { openEventForm } from "@/features/navigation/event-sheet";
import { useTranslate } from "@/i18n";

import { useRetryMenuItem } from "./use-retry-menu-item";
import { useScheduleActions } from "./use-schedule-actions";

type EventMenuProps = SheetVisibilityProps & { item: EventItem };

export function EventMenu({ item, ...sheetProps }: EventMenuProps): ReactElement {
  const translate = useTranslate();
  const { removeItem } = useScheduleActions();
  const retryItem = useRetryMenuItem(item);
  const menuItems = compact<MenuItem | undefined>([
    retryItem,
    {
      label: translate("common.edit"),
      icon: "create-outline",
      onPress: () => openEventForm(item.event.id, item.startMs),
    },
    {
      label: translate("common.delete"),
      icon: "trash-outline",
      isDestructive: true,
      onPress: () => removeItem(item),
    },
  ]);
  return <MenuSheet {...sheetProps} title={item.title} items={menuItems} />;
}
