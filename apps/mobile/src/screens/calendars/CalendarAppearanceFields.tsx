import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ListRow } from "@/components/lists/ListRow";
import { RowSeparator } from "@/components/lists/RowSeparator";
import { useTable } from "@/data/hooks/rows";
import type { CalendarSettings } from "@/domain/calendars/calendars";
import { findActiveRow } from "@/domain/tables/rows";
import { ColorSwatches } from "@/features/pickers/ColorSwatches";
import { ContextPickerSheet } from "@/features/pickers/ContextPickerSheet";
import { useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

export type CalendarAppearance = Pick<CalendarSettings, "color" | "contextId">;

type CalendarAppearanceFieldsProps = {
  value: CalendarAppearance;
  onChange: (fields: Partial<CalendarAppearance>) => void;
};

export function CalendarAppearanceFields({
  value,
  onChange,
}: CalendarAppearanceFieldsProps): ReactElement {
  const translate = useTranslate();
  const context = findActiveRow(useTable("contexts"), value.contextId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <View>
        <View style={styles.swatches}>
          <ColorSwatches value={value.color} onChange={(color) => onChange({ color })} />
        </View>
        <RowSeparator />
      </View>
      <ListRow
        hasChevron
        icon="folder-outline"
        title={translate("calendars.context")}
        subtitle={translate("calendars.contextHint")}
        value={context?.name ?? translate("common.none")}
        onPress={() => setIsPickerOpen(true)}
      />
      <ContextPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedId={context?.id ?? null}
        onSelect={(contextId) => onChange({ contextId })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatches: {
    maxWidth: sizes.maxFormWidth,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
