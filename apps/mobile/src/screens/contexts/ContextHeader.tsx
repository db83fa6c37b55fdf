import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { IconCircle } from "@/components/primitives/IconCircle";
import { Text } from "@/components/primitives/Text";
import { useTable } from "@/data/hooks/rows";
import { countOpenTasksByContext, getContextTree } from "@/domain/contexts/context-tree";
import type { Context } from "@/domain/tables/rows";
import { listAncestors, listChildren } from "@/domain/tree/tree";
import { useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

/** The name, color and open task count of `context`, with links to the contexts inside it. */
export function ContextHeader({ context }: { context: Context }): ReactElement {
  const translate = useTranslate();
  const contexts = useTable("contexts");
  const tree = getContextTree(contexts);
  const count = countOpenTasksByContext(useTable("tasks"), contexts).get(context.id) ?? 0;
  const ancestorNames = listAncestors(tree, context.id).map(({ name }) => name);

  return (
    <>
      <View style={styles.header}>
        <IconCircle icon="folder" color={context.color} size={sizes.button} />
        <View style={styles.texts}>
          <Text role="heading" variant="largeTitle" numberOfLines={3}>
            {context.name}
          </Text>
          <Text variant="label" color="textSecondary">
            {[...ancestorNames, translate("taskList.openCount", { count })].join(" · ")}
          </Text>
        </View>
      </View>
      <ChipRow>
        {listChildren(tree, context.id).map(({ id, name, color }) => (
          <Chip
            key={id}
            dotColor={color}
            label={name}
            onPress={() => router.navigate(`/context/${id}`)}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
  },
  texts: { flex: 1 },
});
