import type { ComponentProps } from "react";

import type { Chip } from "@/components/buttons/Chip";
import { useTable } from "@/data/hooks/rows";
import { getUniqueContextName } from "@/domain/contexts/context-names";
import { DEFAULT_PRIORITY } from "@/domain/tables/priority";
import { findActiveRow, type Task } from "@/domain/tables/rows";
import { useDescribeRecurrence } from "@/features/recurrence/use-describe-recurrence";
import { useFormatters, useTranslate } from "@/i18n";
import { getContextColor, getPriorityColor, useTheme } from "@/theme";

import { useDescribePriority } from "./use-describe-priority";

export type ChipAppearance = Pick<
  ComponentProps<typeof Chip>,
  "label" | "icon" | "iconColor" | "dotColor" | "isSelected"
>;

type AttributeChips = Record<
  "priority" | "context" | "contact" | "recurrence" | "someday" | "estimate",
  ChipAppearance | undefined
>;

/** Returns a function that builds the chip of each set attribute of a task or a draft. */
export function useAttributeChips(): (fields: Partial<Task>) => AttributeChips {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  const { colors } = useTheme();
  const describePriority = useDescribePriority();
  const describeRecurrence = useDescribeRecurrence();
  const contexts = useTable("contexts");
  const contacts = useTable("contacts");

  return ({
    priority = DEFAULT_PRIORITY,
    contextId,
    contactId,
    contactRole,
    recurrenceRule,
    repeatFrom,
    isSomeday,
    estimatedMinutes,
  }) => {
    const context = findActiveRow(contexts, contextId);
    const contact = findActiveRow(contacts, contactId);
    return {
      priority:
        priority === DEFAULT_PRIORITY
          ? undefined
          : {
              label: describePriority(priority),
              icon: "flag",
              iconColor: getPriorityColor(colors, priority),
            },
      context: context && {
        label: getUniqueContextName(contexts, context),
        dotColor: getContextColor(colors, context.color),
      },
      contact: contact && {
        label: contactRole
          ? translate(`tasks.metadata.${contactRole}`, { name: contact.name })
          : contact.name,
        icon: "person-outline",
      },
      recurrence: recurrenceRule
        ? { label: describeRecurrence(recurrenceRule, { repeatFrom }), icon: "repeat-outline" }
        : undefined,
      someday: isSomeday
        ? { label: translate("tasks.metadata.someday"), icon: "archive-outline" }
        : undefined,
      estimate: estimatedMinutes
        ? { label: formatDuration(estimatedMinutes), icon: "hourglass-outline" }
        : undefined,
    };
  };
}
