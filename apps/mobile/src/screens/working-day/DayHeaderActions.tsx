import { router } from "expo-router";
import type { ReactElement } from "react";

import { Chip } from "@/components/buttons/Chip";
import { IconButton } from "@/components/buttons/IconButton";
import { useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { useIsNarrowWindow } from "@/theme/window-size";

type DayHeaderActionsProps = {
  date: CalendarDate;
  today: CalendarDate;
  onShowToday: () => void;
  onPlan: () => void;
};

export function DayHeaderActions({
  date,
  today,
  onShowToday,
  onPlan,
}: DayHeaderActionsProps): ReactElement {
  const translate = useTranslate();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <>
      {date !== today && (
        <IconButton
          icon="today-outline"
          label={translate("calendar.goToToday")}
          color="primary"
          onPress={onShowToday}
        />
      )}
      {date >= today && (
        <Chip
          isSuggested
          icon="color-wand-outline"
          label={translate("planDay.button")}
          isLabelHidden={isNarrowWindow && date !== today}
          onPress={onPlan}
        />
      )}
      <IconButton
        icon="search-outline"
        label={translate("common.search")}
        onPress={() => router.navigate("/search")}
      />
    </>
  );
}
