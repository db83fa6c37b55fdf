import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SegmentedSwitch } from "@/components/inputs/SegmentedSwitch";
import { Text } from "@/components/primitives/Text";
import type { ItemType } from "@/domain/quick-add/types";
import { useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

import type { QuickAddPrefill } from "./prefill";

type QuickAddHeaderProps = {
  itemType: ItemType;
  prefill?: QuickAddPrefill;
  onChangeItemType: (itemType: ItemType) => void;
};

const ITEM_TYPES: ItemType[] = ["task", "event"];

export function QuickAddHeader({
  itemType,
  prefill,
  onChangeItemType,
}: QuickAddHeaderProps): ReactElement | null {
  const translate = useTranslate();
  if (prefill) {
    return prefill.caption ? (
      <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.caption}>
        {prefill.caption}
      </Text>
    ) : null;
  }
  return (
    <SegmentedSwitch
      options={ITEM_TYPES.map((value) => ({ value, label: translate(`quickAdd.${value}.name`) }))}
      value={itemType}
      onChange={onChangeItemType}
      style={styles.switch}
    />
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: spacing.sm, marginHorizontal: spacing.screen },
  // Two segments of the minimum width would truncate "Aufgabe".
  switch: { width: 3 * sizes.minSegmentWidth, marginHorizontal: spacing.screen },
});
