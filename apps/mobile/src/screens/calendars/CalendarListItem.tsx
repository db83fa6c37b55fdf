import { compact } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { SwitchRow } from "@/components/lists/SwitchRow";
import { Text } from "@/components/primitives/Text";
import { useTable } from "@/data/hooks/rows";
import { findActiveRow, type OutsideCalendar } from "@/domain/tables/rows";
import { useDescribeErrorCode } from "@/features/errors/use-describe-error";

import { useUpdateCalendar } from "./use-update-calendar";

/** The switch shows or hides the calendar, and the rest of the row opens its settings. */
export function CalendarListItem({ calendar }: { calendar: OutsideCalendar }): ReactElement {
  const describeErrorCode = useDescribeErrorCode();
  const updateCalendar = useUpdateCalendar(calendar);
  const { id, name, host, color, contextId, isHidden, errorCode } = calendar;
  const context = findActiveRow(useTable("contexts"), contextId);

  return (
    <SwitchRow
      icon={isHidden ? "calendar-clear-outline" : "calendar-clear"}
      iconColor={color}
      title={name}
      subtitle={
        <>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {compact([host, context?.name]).join(" · ")}
          </Text>
          {errorCode && (
            <Text variant="caption" color="error">
              {describeErrorCode(errorCode)}
            </Text>
          )}
        </>
      }
      value={!isHidden}
      onValueChange={(isShown) => updateCalendar({ isHidden: !isShown })}
      onPress={() => router.navigate({ pathname: "/settings/calendars/[id]", params: { id } })}
    />
  );
}
