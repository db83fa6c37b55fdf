import type { ReactElement } from "react";

import { IconButton } from "@/components/buttons/IconButton";
import { ListRow } from "@/components/lists/ListRow";
import { DEFAULT_PRIORITY, PRIORITIES } from "@/domain/tables/priority";
import type { Task } from "@/domain/tables/rows";
import { editTask } from "@/domain/tasks/edit";
import { useRunAction } from "@/features/actions/use-run-action";
import { useDescribePriority } from "@/features/pickers/use-describe-priority";
import { runMenuAction } from "@/features/tasks/task-menu-request";
import { useTranslate } from "@/i18n";
import { createThemedStyles, getPriorityColor, radius, sizes, useTheme } from "@/theme";

export function PriorityRow({ task }: { task: Task }): ReactElement {
  const translate = useTranslate();
  const describePriority = useDescribePriority();
  const runAction = useRunAction();
  const { colors } = useTheme();
  const styles = useStyles();
  const title = translate("pickers.priority.title");
  const getLabel = (priority: number): string => `${title}: ${describePriority(priority)}`;

  function setPriority(priority: number): void {
    void runAction((context) => editTask(context, task.id, { priority }), {
      undoMessage: getLabel(priority),
    });
  }

  return (
    <ListRow
      icon="flag-outline"
      title={title}
      trailing={PRIORITIES.map((priority) => (
        <IconButton
          key={priority}
          icon={priority === DEFAULT_PRIORITY ? "flag-outline" : "flag"}
          label={getLabel(priority)}
          color={getPriorityColor(colors, priority)}
          size={sizes.iconMedium}
          isSelected={priority === task.priority}
          onPress={() => runMenuAction(() => setPriority(priority))}
          style={[styles.button, priority === task.priority && styles.selected]}
        />
      ))}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { borderRadius: radius.control },
  selected: { backgroundColor: colors.controlBackground },
}));
