import type { ReactElement } from "react";

import { IconButton } from "@/components/buttons/IconButton";
import { ListRow } from "@/components/lists/ListRow";
import { DEFAULT_PRIORITY, PRIORITIES } from "@/domain/tables/priority";
import type { Task } from "@/domain/tables/rows";
import { runMenuAction } from "@/features/tasks/task-menu-request";
import { useTranslate } from "@/i18n";
import { createThemedStyles, getPriorityColor, radius, sizes, useTheme } from "@/theme";

import { useTaskCommands } from "./use-task-commands";

export function PriorityRow({ task }: { task: Task }): ReactElement {
  const translate = useTranslate();
  const { setPriority, getPriorityLabel } = useTaskCommands();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <ListRow
      icon="flag-outline"
      title={translate("pickers.priority.title")}
      trailing={PRIORITIES.map((priority) => (
        <IconButton
          key={priority}
          icon={priority === DEFAULT_PRIORITY ? "flag-outline" : "flag"}
          label={getPriorityLabel(priority)}
          color={getPriorityColor(colors, priority)}
          size={sizes.iconMedium}
          isSelected={priority === task.priority}
          onPress={() => runMenuAction(() => setPriority([task.id], priority))}
          style={[styles.button, priority === task.priority && styles.selected]}
        />
      ))}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { borderRadius: radius.control },
  selected: {
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.controlBackground,
  },
}));
