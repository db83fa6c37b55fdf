import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { listWeekdays, WeekdayToggles } from "@/components/dates/WeekdayToggles";
import { ListRow } from "@/components/lists/ListRow";
import { Sheet } from "@/components/overlays/Sheet";
import { Text } from "@/components/primitives/Text";
import { useCurrentUser } from "@/data/hooks/rows";
import { useUpdateUser } from "@/features/settings/use-update-user";
import { useFormatters, useTranslate } from "@/i18n";
import { spacing } from "@/theme";

export function WorkingDaysRow(): ReactElement {
  const translate = useTranslate();
  const { formatShortWeekday } = useFormatters();
  const updateUser = useUpdateUser();
  const { workingDays, firstDayOfWeek } = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  const title = translate("settings.workingDays.title");
  const orderedDays = listWeekdays(firstDayOfWeek).filter((weekday) =>
    workingDays.includes(weekday),
  );
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <ListRow
        hasChevron
        icon="today-outline"
        title={title}
        subtitle={orderedDays.map(formatShortWeekday).join(", ")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={title}
        action={{ label: translate("common.done"), onPress: closeSheet }}
      >
        <Text color="textSecondary" style={styles.hint}>
          {translate("settings.workingDays.hint")}
        </Text>
        <WeekdayToggles
          weekdays={workingDays}
          onChange={(weekdays) => updateUser({ workingDays: weekdays })}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingVertical: spacing.sm, paddingHorizontal: spacing.screen },
});
