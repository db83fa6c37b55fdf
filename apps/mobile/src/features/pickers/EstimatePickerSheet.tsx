import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { FormTextField } from "@/components/inputs/FormTextField";
import { createSelectHandler, type PickerSheetProps } from "@/components/overlays/picker-sheet";
import { Sheet } from "@/components/overlays/Sheet";
import { SheetForm } from "@/components/overlays/SheetForm";
import { useFormatters, useTranslate } from "@/i18n";
import { MINUTES_PER_HOUR } from "@/lib/time";
import { spacing } from "@/theme";

type EstimatePickerSheetProps = PickerSheetProps<number | null> & {
  estimatedMinutes: number | null;
};

const ESTIMATE_OPTIONS_MINUTES = [null, 15, 30, 45, 60, 90, 120, 180, 240, 480];
const UNITS = ["hours", "minutes"] as const;
/** 999 hours and 999 minutes are within the server's limit. */
const MAX_DIGIT_COUNT = 3;

export function EstimatePickerSheet(props: EstimatePickerSheetProps): ReactElement {
  const { isOpen, onClose, estimatedMinutes } = props;
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  const selectAndClose = createSelectHandler(props);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={translate("taskDetail.add.estimate")}>
      <ChipRow isWrapping>
        {ESTIMATE_OPTIONS_MINUTES.map((minutes) => (
          <Chip
            key={String(minutes)}
            label={minutes === null ? translate("common.none") : formatDuration(minutes)}
            isSelected={minutes === estimatedMinutes}
            onPress={() => selectAndClose(minutes)}
          />
        ))}
      </ChipRow>
      <DurationForm
        initialMinutes={estimatedMinutes ?? 0}
        onSubmit={(minutes) => selectAndClose(minutes || null)}
      />
    </Sheet>
  );
}

type DurationFormProps = { initialMinutes: number; onSubmit: (minutes: number) => void };

function DurationForm({ initialMinutes, onSubmit }: DurationFormProps): ReactElement {
  const translate = useTranslate();
  const { control, handleSubmit } = useForm({
    defaultValues: {
      hours: String(Math.floor(initialMinutes / MINUTES_PER_HOUR) || ""),
      minutes: String(initialMinutes % MINUTES_PER_HOUR || ""),
    },
  });
  const submitForm = handleSubmit(({ hours, minutes }) =>
    onSubmit(Number(hours) * MINUTES_PER_HOUR + Number(minutes)),
  );

  return (
    <SheetForm>
      <View style={styles.fields}>
        {UNITS.map((unit) => (
          <View key={unit} style={styles.field}>
            <FormTextField
              control={control}
              name={unit}
              label={translate(`estimates.length.${unit}`)}
              placeholder="0"
              rules={{
                pattern: { value: /^\d*$/, message: translate("estimates.length.invalid") },
              }}
              inputMode="numeric"
              maxLength={MAX_DIGIT_COUNT}
              selectTextOnFocus
              onSubmitEditing={submitForm}
            />
          </View>
        ))}
      </View>
      <Button label={translate("common.save")} onPress={submitForm} />
    </SheetForm>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", gap: spacing.md },
  field: { flex: 1 },
});
