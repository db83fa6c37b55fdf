import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useTableSelector } from "@/data/hooks/rows";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { listAncestors } from "@/domain/tree/tree";
import { useOpenTask } from "@/features/navigation/use-open-task";
import { useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

const MAX_LINK_COUNT = 3;

/** The path to a task. In a long path, one link to the root replaces the upper ancestors. */
export function TaskAncestors({ taskId }: { taskId: string }): ReactElement | null {
  const translate = useTranslate();
  const openTask = useOpenTask();
  const ancestors = useTableSelector(({ tasks }) => listAncestors(getTaskTree(tasks), taskId));

  const [root] = ancestors;
  if (!root) {
    return null;
  }

  const nearestAncestors = ancestors.slice(1 - MAX_LINK_COUNT);
  const count = ancestors.length - nearestAncestors.length;
  const links =
    ancestors.length > MAX_LINK_COUNT
      ? [
          { id: root.id, title: translate("taskDetail.moreAncestors", { count }) },
          ...nearestAncestors,
        ]
      : ancestors;

  return (
    <View style={styles.path}>
      {links.map(({ id, title }) => (
        <Touchable key={id} role="link" onPress={() => openTask(id)} style={styles.link}>
          <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Icon name="chevron-forward" size={sizes.iconTiny} color="textSecondary" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets overlap the padding above the title.
  path: { flexDirection: "row", gap: spacing.xxs, marginBottom: -spacing.md, zIndex: 1 },
  link: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  title: { flexShrink: 1 },
});
