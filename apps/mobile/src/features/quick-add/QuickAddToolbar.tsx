import type { ReactElement } from "react";
import { View } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { IconButton } from "@/components/buttons/IconButton";
import { useTableSelector } from "@/data/hooks/rows";
import type { ItemType, QuickAddFields } from "@/domain/quick-add/types";
import { findActiveTask } from "@/domain/tasks/task-tree";
import { useTranslate } from "@/i18n";
import { createThemedStyles, sizes, spacing } from "@/theme";
import { useIsNarrowWindow } from "@/theme/window-size";

import type { QuickAddPicker } from "./QuickAddPickers";

type QuickAddToolbarProps = {
  itemType: ItemType;
  fields: QuickAddFields;
  lineCount: number;
  canSubmit: boolean;
  onOpenPicker: (picker: QuickAddPicker) => void;
  onSubmit: () => void;
};

export function QuickAddToolbar({
  itemType,
  fields,
  lineCount,
  canSubmit,
  onOpenPicker,
  onSubmit,
}: QuickAddToolbarProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const parentTitle = useTableSelector(
    ({ tasks }) => findActiveTask(tasks, fields.parentId)?.title,
  );
  const isNarrowWindow = useIsNarrowWindow();
  const isTask = itemType === "task";
  const hasParent = parentTitle !== undefined;

  return (
    <View style={[styles.toolbar, isNarrowWindow && styles.wrapping]}>
      {isTask && (
        <View style={[styles.parent, isNarrowWindow && hasParent && styles.fullLine]}>
          <Chip
            icon="git-branch-outline"
            label={parentTitle ?? translate("pickers.parent.title")}
            isLabelHidden={isNarrowWindow && !hasParent}
            hasMenu
            onPress={() => onOpenPicker("parent")}
          />
        </View>
      )}
      <IconButton
        icon="calendar-clear-outline"
        color="textSecondary"
        label={translate(isTask ? "pickers.dueDate.title" : "quickAdd.event.date")}
        onPress={() => onOpenPicker("date")}
      />
      {isTask && (
        <IconButton
          icon="flag-outline"
          color="textSecondary"
          label={translate("pickers.priority.title")}
          onPress={() => onOpenPicker("priority")}
        />
      )}
      <IconButton
        icon="person-outline"
        color="textSecondary"
        label={translate("pickers.contact.title")}
        onPress={() => onOpenPicker("contact")}
      />
      <View style={styles.submit}>
        <IconButton
          icon="arrow-up"
          variant="filled"
          label={translate(`quickAdd.${itemType}.submit`, { count: Math.max(lineCount, 1) })}
          disabled={!canSubmit}
          onPress={onSubmit}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: spacing.screen,
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.separator,
  },
  parent: { flexShrink: 1, marginRight: spacing.xs },
  wrapping: { flexWrap: "wrap" },
  fullLine: { flexDirection: "row", width: "100%" },
  submit: { marginLeft: "auto" },
}));
