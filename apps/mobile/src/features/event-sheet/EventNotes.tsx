import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { LinkedText } from "@/components/links/LinkedText";
import { RowSeparator } from "@/components/lists/RowSeparator";
import { Icon } from "@/components/primitives/Icon";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

const COLLAPSED_LINE_COUNT = 5;
/** A longer text has more than `COLLAPSED_LINE_COUNT` lines at any width of the sheet. */
const MAX_UNCOLLAPSED_LENGTH = 400;

/** Collapses the long text of an invitation, which would push the buttons off the screen. */
export function EventNotes({ notes }: { notes: string }): ReactElement {
  const translate = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    notes.length > MAX_UNCOLLAPSED_LENGTH || notes.split("\n").length > COLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && !isExpanded;

  return (
    <View style={styles.row}>
      <Icon name="document-text-outline" />
      <View style={styles.texts}>
        <LinkedText
          selectable={!isCollapsed}
          text={notes}
          numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
        />
        {isCollapsed && (
          <Button
            variant="plain"
            size="small"
            label={translate("eventSheet.showMore")}
            onPress={() => setIsExpanded(true)}
            style={styles.expandButton}
          />
        )}
      </View>
      <RowSeparator />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, paddingTop: spacing.xxs },
  expandButton: { alignSelf: "flex-start", marginLeft: -spacing.sm, marginBottom: -spacing.md },
});
