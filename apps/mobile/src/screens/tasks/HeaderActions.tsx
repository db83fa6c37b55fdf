import { router } from "expo-router";
import type { ReactElement } from "react";

import { IconButton } from "@/components/buttons/IconButton";
import { SegmentedSwitch } from "@/components/inputs/SegmentedSwitch";
import { TASK_VIEWS, type TaskView } from "@/domain/task-list/list-rows";
import { useTranslate } from "@/i18n";
import { useIsNarrowWindow } from "@/theme/window-size";

type HeaderActionsProps = {
  /** False for Upcoming, which has neither views nor the calendar. */
  hasViews: boolean;
  view: TaskView;
  onViewChange: (view: TaskView) => void;
  isCalendarOpen: boolean;
  onToggleCalendar: () => void;
};

export function HeaderActions({
  hasViews,
  view,
  onViewChange,
  isCalendarOpen,
  onToggleCalendar,
}: HeaderActionsProps): ReactElement {
  const translate = useTranslate();
  // In a narrow window the title needs the width, so Search moves to the list menu.
  const hasSearchButton = !useIsNarrowWindow();
  return (
    <>
      {hasViews && (
        <>
          <SegmentedSwitch
            options={TASK_VIEWS.map((value) => ({
              value,
              label: translate(`taskList.views.${value}`),
            }))}
            value={view}
            onChange={onViewChange}
          />
          <IconButton
            icon={isCalendarOpen ? "calendar-clear" : "calendar-clear-outline"}
            color={isCalendarOpen ? "primary" : "textPrimary"}
            label={translate(isCalendarOpen ? "taskList.calendar.hide" : "taskList.calendar.show")}
            onPress={onToggleCalendar}
          />
        </>
      )}
      {hasSearchButton && (
        <IconButton
          icon="search-outline"
          label={translate("common.search")}
          onPress={() => router.navigate("/search")}
        />
      )}
    </>
  );
}
