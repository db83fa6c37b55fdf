import type { ReactElement } from "react";

import type { SheetVisibilityProps } from "@/components/overlays/Sheet";
import { useToast } from "@/components/toasts/use-toast";
import { type EventItem, getItemDates } from "@/domain/schedule/items";
import { QuickAddSheet } from "@/features/quick-add/QuickAddSheet";
import { useLocalization } from "@/i18n";

type EventTaskSheetProps = SheetVisibilityProps & { item: EventItem };

/** Quick add for a task that names `item` in its notes, and takes its context and contact. */
export function EventTaskSheet({ item, isOpen, onClose }: EventTaskSheetProps): ReactElement {
  const { translate, formatters, settings } = useLocalization();
  const { showToast } = useToast();
  const { title, contextId, contactId } = item.event;
  const date = formatters.formatDate(getItemDates(item, settings.timeZone).startDate);
  const origin = translate("eventSheet.taskOrigin", { title, date });

  function handleAdded(taskIds: string[]): void {
    onClose();
    showToast({ message: translate("eventSheet.tasksAdded", { count: taskIds.length }) });
  }

  return (
    <QuickAddSheet
      isOpen={isOpen}
      onClose={onClose}
      defaults={{ contextId, contactId, contactRole: contactId ? "for_them" : null }}
      prefill={{ text: "", notes: origin, caption: origin, onAdded: handleAdded }}
    />
  );
}
