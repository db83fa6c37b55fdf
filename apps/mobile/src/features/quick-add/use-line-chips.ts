import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser } from "@/data/hooks/rows";
import { buildEventDraft } from "@/domain/quick-add/event-draft";
import type { ItemType, MatchKind, ParsedLine } from "@/domain/quick-add/types";
import { type ChipAppearance, useAttributeChips } from "@/features/pickers/use-attribute-chips";
import { useDescribeReminder } from "@/features/pickers/use-describe-reminder";
import { useTeammates } from "@/features/team/use-teammates";
import { useFormatters, useTranslate } from "@/i18n";
import { getDateInZone, MS_PER_DAY, parseTimeRange, type TimeRange } from "@/lib/time";

export type ChipKind = MatchKind | "reminder" | "assignee";

type LineChips = Record<ChipKind, ChipAppearance | undefined>;

/** Returns a function that gives a chip for each value that a line with resolved fields saves. */
export function useLineChips(itemType: ItemType): (line: ParsedLine) => LineChips {
  const translate = useTranslate();
  const formatters = useFormatters();
  const getAttributeChips = useAttributeChips();
  const describeReminder = useDescribeReminder();
  const teammates = useTeammates();
  const user = useCurrentUser();
  const nowMs = useNowMs();
  const today = getDateInZone(nowMs, user.timeZone);

  function getTimeChip({ startMs, endMs }: TimeRange): ChipAppearance {
    const start = formatters.formatRelativeDateTime(startMs, today);
    const end =
      endMs - startMs < MS_PER_DAY
        ? formatters.formatTime(endMs)
        : formatters.formatRelativeDateTime(endMs, today);
    return { label: `${start} – ${end}`, icon: "time-outline" };
  }

  function getTaskDateChip({ fields }: ParsedLine): ChipAppearance | undefined {
    const { dueDate, scheduledStart, scheduledEnd } = fields;
    if (scheduledStart && scheduledEnd) {
      return getTimeChip(parseTimeRange(scheduledStart, scheduledEnd));
    }
    return dueDate
      ? { label: formatters.formatRelativeDate(dueDate, today), icon: "calendar-clear-outline" }
      : undefined;
  }

  function getEventDateChip(line: ParsedLine): ChipAppearance {
    const { range, allDay } = buildEventDraft(line, { user, nowMs });
    if (!allDay) {
      return getTimeChip(range);
    }
    const date = getDateInZone(range.startMs, user.timeZone);
    const { lastDate } = line.eventFields;
    const days = lastDate
      ? formatters.formatDateRange(date, lastDate)
      : formatters.formatRelativeDate(date, today);
    return { label: translate("quickAdd.allDay", { days }), icon: "calendar-clear-outline" };
  }

  return (line) => {
    const { fields } = line;
    const { reminderAt = null, reminderMinutesBefore = null } = fields;
    const reminder = describeReminder({ reminderAt, reminderMinutesBefore });
    const assignee = teammates.find(({ userId }) => userId === fields.assigneeId);
    return {
      ...getAttributeChips(itemType === "event" ? { ...fields, contactRole: null } : fields),
      date: itemType === "event" ? getEventDateChip(line) : getTaskDateChip(line),
      reminder: reminder ? { label: reminder, icon: "notifications-outline" } : undefined,
      assignee: assignee && {
        label: translate("quickAdd.assignedTo", { name: assignee.name }),
        icon: "people-outline",
      },
    };
  };
}
