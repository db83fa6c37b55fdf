import type { ReactElement } from "react";

import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { StackScreen } from "@/components/layout/StackScreen";
import { ListRow } from "@/components/lists/ListRow";
import { SwitchRow } from "@/components/lists/SwitchRow";
import { useRow } from "@/data/hooks/rows";
import { isPhoneRow } from "@/domain/calendars/calendars";
import { MAX_CALENDAR_NAME_LENGTH } from "@/domain/tables/field-limits";
import type { OutsideCalendar } from "@/domain/tables/rows";
import { RejectionNotice } from "@/features/errors/RejectionNotice";
import { MissingRowScreen } from "@/features/forms/MissingRowScreen";
import { usePrompt } from "@/features/forms/use-prompt";
import { useTranslate } from "@/i18n";

import { CalendarAppearanceFields } from "./CalendarAppearanceFields";
import { SectionNote } from "./SectionNote";
import { SubscriptionSection } from "./SubscriptionSection";
import { useUpdateCalendar } from "./use-update-calendar";

export function CalendarSettingsScreen({ calendarId }: { calendarId: string }): ReactElement {
  const translate = useTranslate();
  const calendar = useRow("calendarSubscriptions", calendarId);
  if (!calendar) {
    return <MissingRowScreen />;
  }
  return (
    <StackScreen title={calendar.name}>
      <RejectionNotice table="calendarSubscriptions" rowId={calendar.id} />
      <ScreenScrollView>
        <SettingRows calendar={calendar} />
        {isPhoneRow(calendar) ? (
          <SectionNote text={translate("calendars.phone.note")} />
        ) : (
          <SubscriptionSection subscription={calendar} />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}

function SettingRows({ calendar }: { calendar: OutsideCalendar }): ReactElement {
  const translate = useTranslate();
  const promptForText = usePrompt();
  const updateCalendar = useUpdateCalendar(calendar);

  async function editName(): Promise<void> {
    const name = await promptForText(`calendar:${calendar.id}`, {
      title: translate("common.rename"),
      label: translate("calendars.name"),
      initialValue: calendar.name,
      maxLength: MAX_CALENDAR_NAME_LENGTH,
      confirmLabel: translate("common.save"),
    });
    if (name !== null) {
      await updateCalendar({ name });
    }
  }

  return (
    <>
      <SwitchRow
        icon="eye-outline"
        title={translate("calendars.show")}
        subtitle={translate("calendars.showHint")}
        value={!calendar.isHidden}
        onValueChange={(isShown) => updateCalendar({ isHidden: !isShown })}
      />
      <ListRow
        hasChevron
        icon="text-outline"
        title={translate("calendars.name")}
        value={calendar.name}
        onPress={editName}
      />
      <CalendarAppearanceFields value={calendar} onChange={updateCalendar} />
    </>
  );
}
