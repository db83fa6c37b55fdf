import type { ReactElement } from "react";
import { View } from "react-native";

import { Sheet, type SheetVisibilityProps } from "@/components/overlays/Sheet";
import { Icon, type IconName } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useTranslate } from "@/i18n";
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radius, spacing } from "@/theme";

import type { TaskAttribute } from "./use-task-chips";

const ATTRIBUTE_ICONS: Record<TaskAttribute, IconName> = {
  schedule: "time-outline",
  dueDate: "calendar-clear-outline",
  priority: "flag-outline",
  context: "folder-outline",
  contact: "person-outline",
  assignee: "people-outline",
  recurrence: "repeat-outline",
  reminder: "notifications-outline",
  estimate: "hourglass-outline",
  progress: "pie-chart-outline",
  deferDate: "moon-outline",
  someday: "archive-outline",
  parent: "git-branch-outline",
};

type AddAttributeSheetProps = SheetVisibilityProps & {
  attributes: readonly TaskAttribute[];
  onSelect: (attribute: TaskAttribute) => void;
};

export function AddAttributeSheet({
  isOpen,
  onClose,
  attributes,
  onSelect,
}: AddAttributeSheetProps): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();

  function selectAttribute(attribute: TaskAttribute): void {
    onClose();
    onSelect(attribute);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={translate("taskDetail.addDetails")}>
      <View style={styles.grid}>
        {attributes.map((attribute) => (
          <View key={attribute} style={styles.cell}>
            <Touchable onPress={() => selectAttribute(attribute)} style={styles.tile}>
              <Icon name={ATTRIBUTE_ICONS[attribute]} color="primary" />
              <Text
                variant="label"
                weight="medium"
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {translate(`taskDetail.add.${attribute}`)}
              </Text>
            </Touchable>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", paddingHorizontal: spacing.screen - spacing.xs },
  cell: { width: "33.33%", padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.control,
    backgroundColor: colors.controlBackground,
  },
}));
