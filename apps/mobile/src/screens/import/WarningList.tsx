import { compact } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ListRow } from "@/components/lists/ListRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { Sheet } from "@/components/overlays/Sheet";
import { SheetFlatList } from "@/components/overlays/SheetFlatList";
import { Text } from "@/components/primitives/Text";
import { useToday } from "@/data/hooks/clock";
import type { Schemas } from "@/domain/tables/rows";
import { useFormatters, useTranslate } from "@/i18n";
import { spacing } from "@/theme";

type ImportWarning = Schemas["ImportWarningGroup"];

/** One row for each kind of warning, which opens the list of the items that it concerns. */
export function WarningList({ warnings }: { warnings: ImportWarning[] }): ReactElement {
  const translate = useTranslate();
  const { formatNumber, formatShortDate } = useFormatters();
  const today = useToday();
  const [openWarning, setOpenWarning] = useState<ImportWarning | null>(null);

  function describeCause({
    value,
    resolvedDate,
    lineNumber,
  }: Schemas["ImportWarningItem"]): string {
    if (lineNumber) {
      return translate("imports.line", { lineNumber });
    }
    const date = resolvedDate && formatShortDate(resolvedDate, today);
    return value && date ? translate("imports.readAs", { value, date }) : (value ?? date ?? "");
  }

  function describeFirstItem({ items: [item] }: ImportWarning): string {
    return item ? compact([item.name, describeCause(item)]).join(" · ") : "";
  }

  const unlistedCount = openWarning ? openWarning.count - openWarning.items.length : 0;

  return (
    <View style={styles.list}>
      <SectionHeader title={translate("imports.warningsHeading")} />
      {warnings.map((warning) => (
        <ListRow
          key={warning.code}
          title={translate(`importWarnings.${warning.code}.title`)}
          titleLineCount={0}
          subtitle={describeFirstItem(warning)}
          value={formatNumber(warning.count)}
          hasChevron
          onPress={() => setOpenWarning(warning)}
        />
      ))}
      <Sheet
        layout="list"
        isOpen={openWarning !== null}
        onClose={() => setOpenWarning(null)}
        title={openWarning ? translate(`importWarnings.${openWarning.code}.title`) : ""}
      >
        {openWarning && (
          <SheetFlatList
            data={openWarning.items}
            renderItem={({ item }) => <ListRow title={item.name} subtitle={describeCause(item)} />}
            ListHeaderComponent={
              <Text color="textSecondary" style={styles.paragraph}>
                {translate(`importWarnings.${openWarning.code}.explanation`)}
              </Text>
            }
            ListFooterComponent={
              unlistedCount > 0 ? (
                <Text color="textSecondary" style={styles.paragraph}>
                  {translate("imports.moreItems", { number: formatNumber(unlistedCount) })}
                </Text>
              ) : null
            }
          />
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.screen, marginTop: -spacing.md },
  paragraph: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
