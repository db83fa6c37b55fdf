import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { DateTimeField } from "@/components/dates/DateTimeField";
import { SwitchRow } from "@/components/lists/SwitchRow";
import { useCurrentUser } from "@/data/hooks/rows";
import { type EventDraft, isDraftRangeValid } from "@/domain/events/draft";
import { useTranslate } from "@/i18n";
import { moveRange } from "@/lib/time";
import { spacing } from "@/theme";

export function EventTimeFields({ control }: { control: Control<EventDraft> }): ReactElement {
  const translate = useTranslate();
  const { timeZone } = useCurrentUser();
  const {
    field: { value: isAllDay, onChange: setIsAllDay },
  } = useController({ control, name: "allDay", rules: { deps: "range" } });
  const {
    field: { value: range, onChange: setRange },
    fieldState: { error },
  } = useController({
    control,
    name: "range",
    rules: {
      validate: (_, draft) =>
        isDraftRangeValid(draft, timeZone) || translate("events.endBeforeStart"),
    },
  });
  const mode = isAllDay ? "date" : "datetime";

  return (
    <>
      <SwitchRow
        title={translate("events.allDay")}
        value={isAllDay}
        hasSeparator={false}
        onValueChange={setIsAllDay}
      />
      <View style={styles.fields}>
        <DateTimeField
          mode={mode}
          label={translate("events.start")}
          valueMs={range.startMs}
          onChange={(startMs) => setRange(moveRange(range, startMs, timeZone))}
        />
        <DateTimeField
          mode={mode}
          label={translate("events.end")}
          valueMs={range.endMs}
          error={error?.message}
          onChange={(endMs) => setRange({ ...range, endMs })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { paddingBottom: spacing.sm, paddingHorizontal: spacing.screen },
});
