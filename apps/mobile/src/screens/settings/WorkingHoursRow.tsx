import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { DateTimeField } from "@/components/dates/DateTimeField";
import { ListRow } from "@/components/lists/ListRow";
import { Sheet } from "@/components/overlays/Sheet";
import { SheetForm } from "@/components/overlays/SheetForm";
import { Text } from "@/components/primitives/Text";
import { useToday } from "@/data/hooks/clock";
import { useCurrentUser } from "@/data/hooks/rows";
import { useUpdateUser } from "@/features/settings/use-update-user";
import { useFormatters, useTranslate } from "@/i18n";
import { getInstantMs, getMinuteOfDay, MINUTES_PER_DAY } from "@/lib/time";
import { useIsNarrowWindow } from "@/theme/window-size";

export function WorkingHoursRow(): ReactElement {
  const translate = useTranslate();
  const { formatMinuteOfDay } = useFormatters();
  const { workdayStartMinute, workdayEndMinute } = useCurrentUser();
  const isNarrowWindow = useIsNarrowWindow();
  const [isOpen, setIsOpen] = useState(false);
  const title = translate("settings.workingHours.title");
  const hours = `${formatMinuteOfDay(workdayStartMinute)} – ${formatMinuteOfDay(workdayEndMinute)}`;
  return (
    <>
      <ListRow
        hasChevron
        icon="briefcase-outline"
        title={title}
        value={isNarrowWindow ? undefined : hours}
        subtitle={isNarrowWindow && hours}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <WorkingHoursForm onSaved={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

function WorkingHoursForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const translate = useTranslate();
  const updateUser = useUpdateUser();
  const today = useToday();
  const { timeZone, workdayStartMinute, workdayEndMinute } = useCurrentUser();
  const [startMinute, setStartMinute] = useState(workdayStartMinute);
  const [endMinute, setEndMinute] = useState(workdayEndMinute);
  const isValid = endMinute > startMinute;

  async function saveHours(): Promise<void> {
    const fields = { workdayStartMinute: startMinute, workdayEndMinute: endMinute };
    if (await updateUser(fields)) {
      onSaved();
    }
  }

  return (
    <SheetForm>
      <Text color="textSecondary">{translate("settings.workingHours.hint")}</Text>
      <View>
        <DateTimeField
          mode="time"
          label={translate("settings.workingHours.start")}
          valueMs={getInstantMs(today, startMinute, timeZone)}
          onChange={(valueMs) => setStartMinute(getMinuteOfDay(valueMs, timeZone))}
        />
        <DateTimeField
          mode="time"
          label={translate("settings.workingHours.end")}
          valueMs={getInstantMs(today, endMinute, timeZone)}
          // An end time of 00:00 means 24:00.
          onChange={(valueMs) => setEndMinute(getMinuteOfDay(valueMs, timeZone) || MINUTES_PER_DAY)}
          error={isValid ? undefined : translate("common.endNotAfterStart")}
        />
      </View>
      <Button label={translate("common.save")} disabled={!isValid} onPress={saveHours} />
    </SheetForm>
  );
}
