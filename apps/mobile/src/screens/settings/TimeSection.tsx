import { upperFirst } from "es-toolkit";
import type { ReactElement } from "react";

import { LinkRow } from "@/components/lists/LinkRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { SwitchRow } from "@/components/lists/SwitchRow";
import { useCurrentUser } from "@/data/hooks/rows";
import type { User } from "@/domain/tables/rows";
import { useUpdateUser } from "@/features/settings/use-update-user";
import { useFormatters, useTranslate } from "@/i18n";
import { getTimeZoneCity } from "@/lib/time-zone-list";

import { ChoiceRow } from "./ChoiceRow";
import { WorkingDaysRow } from "./WorkingDaysRow";
import { WorkingHoursRow } from "./WorkingHoursRow";

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const TIME_FORMATS: User["timeFormat"][] = ["12h", "24h"];

export function TimeSection(): ReactElement {
  const translate = useTranslate();
  const { formatWeekday } = useFormatters();
  const updateUser = useUpdateUser();
  const user = useCurrentUser();
  return (
    <>
      <SectionHeader title={translate("settings.sections.time")} />
      <LinkRow
        href="/settings/time-zone"
        icon="globe-outline"
        title={translate("settings.timeZone.title")}
        value={getTimeZoneCity(user.timeZone)}
      />
      <ChoiceRow
        icon="calendar-outline"
        title={translate("settings.firstDayOfWeek")}
        value={user.firstDayOfWeek}
        options={WEEKDAYS_FROM_MONDAY}
        getLabel={(weekday) => upperFirst(formatWeekday(weekday))}
        onChange={(firstDayOfWeek) => updateUser({ firstDayOfWeek })}
      />
      <ChoiceRow
        icon="time-outline"
        title={translate("settings.timeFormat")}
        value={user.timeFormat}
        options={TIME_FORMATS}
        getLabel={(timeFormat) => translate(`settings.timeFormats.${timeFormat}`)}
        onChange={(timeFormat) => updateUser({ timeFormat })}
      />
      <WorkingHoursRow />
      <WorkingDaysRow />
      <SwitchRow
        icon="hourglass-outline"
        title={translate("estimates.setting")}
        subtitle={translate("estimates.settingHint")}
        value={user.estimateOnCompletion}
        onValueChange={(estimateOnCompletion) => updateUser({ estimateOnCompletion })}
      />
    </>
  );
}
