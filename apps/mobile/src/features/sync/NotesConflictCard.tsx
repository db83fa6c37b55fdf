import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button, type LabeledAction } from "@/components/buttons/Button";
import { DecisionCard } from "@/components/feedback/DecisionCard";
import { IconCircle } from "@/components/primitives/IconCircle";
import { Text } from "@/components/primitives/Text";
import {
  getResolvedText,
  type NotesConflict,
  type NotesResolution,
} from "@/domain/changes/notes-conflicts";
import { MAX_NOTES_LENGTH } from "@/domain/tables/field-limits";
import { useTranslate } from "@/i18n";
import { createThemedStyles, sizes, spacing } from "@/theme";

type NotesConflictCardProps = {
  conflict: NotesConflict;
  onResolve: (resolution: NotesResolution) => void;
};

const COLLAPSED_LINE_COUNT = 6;
const MAX_UNCOLLAPSED_LENGTH = 400;

export function NotesConflictCard({ conflict, onResolve }: NotesConflictCardProps): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const text = conflict.otherText.trim();
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split("\n").length > COLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && !isExpanded;
  const canKeepBoth = getResolvedText(conflict, "keepBoth").length <= MAX_NOTES_LENGTH;

  const getAction = (resolution: NotesResolution): LabeledAction => ({
    label: translate(`notesConflicts.actions.${resolution}`),
    onPress: () => onResolve(resolution),
  });

  return (
    <DecisionCard
      leading={<IconCircle icon="git-compare-outline" color="amber" size={sizes.chip} />}
      title={translate("notesConflicts.title")}
      message={translate(canKeepBoth ? "notesConflicts.message" : "notesConflicts.tooLong")}
    >
      <View style={styles.quote}>
        <Text selectable numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
          {text}
        </Text>
        {isCollapsed && (
          <Button
            variant="plain"
            size="small"
            label={translate("notesConflicts.showAll")}
            style={styles.showAll}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      <View style={styles.actions}>
        {canKeepBoth && <Button size="small" style={styles.keepBoth} {...getAction("keepBoth")} />}
        <Button size="small" variant="surface" style={styles.button} {...getAction("useOther")} />
        <Button size="small" variant="surface" style={styles.button} {...getAction("dismiss")} />
      </View>
    </DecisionCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: {
    paddingLeft: spacing.md,
    borderLeftWidth: spacing.xxs,
    borderLeftColor: colors.amber,
  },
  showAll: { alignSelf: "flex-start", marginLeft: -spacing.sm, marginBottom: -spacing.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  keepBoth: { width: "100%" },
  button: { flexGrow: 1 },
}));
