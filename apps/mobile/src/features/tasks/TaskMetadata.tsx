import type { ReactElement } from "react";

import { useToday } from "@/data/hooks/clock";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import type { Task } from "@/domain/tables/rows";
import { getTaskRelations } from "@/domain/task-detail/relations";
import { useDescribeRecurrence } from "@/features/recurrence/use-describe-recurrence";
import { useFormatters, useTranslate } from "@/i18n";

import { buildMetadataItems, type MetadataOptions } from "./metadata-items";
import { MetadataLine } from "./MetadataLine";

type TaskMetadataProps = MetadataOptions & { task: Task; isWrapping?: boolean };

/** The line under a task's title. It renders nothing for a task without attributes. */
export function TaskMetadata({ task, isWrapping, ...options }: TaskMetadataProps): ReactElement {
  const translate = useTranslate();
  const formatters = useFormatters();
  const describeRecurrence = useDescribeRecurrence();
  const user = useCurrentUser();
  const today = useToday();
  const relations = useTableSelector((tables) => getTaskRelations(tables, task, user.id));

  const rule = task.recurrenceRule;
  const recurrenceText = rule && describeRecurrence(rule, { isShort: true });
  const input = { task, relations, recurrenceText, user, today, translate, formatters };
  return (
    <MetadataLine items={buildMetadataItems({ ...input, ...options })} isWrapping={isWrapping} />
  );
}
