import type { ReactElement } from "react";

import { MetadataLine } from "@/features/tasks/MetadataLine";
import { useFormatters, useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";

type DueDateLineProps = { dueDate: CalendarDate | null; today: CalendarDate };

/** The due date of an open assignment. */
export function DueDateLine({ dueDate, today }: DueDateLineProps): ReactElement | null {
  const translate = useTranslate();
  const { formatRelativeDate } = useFormatters();
  if (dueDate === null) {
    return null;
  }
  const text = formatRelativeDate(dueDate, today);
  const label = translate("tasks.metadata.due", { date: text });
  const color = dueDate < today ? "error" : "textSecondary";
  return <MetadataLine items={[{ icon: "calendar-clear-outline", text, label, color }]} />;
}
