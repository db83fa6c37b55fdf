import type { ReactElement } from "react";

import { ListRow } from "@/components/lists/ListRow";
import { MAX_INDENT_LEVELS, spacing } from "@/theme";

export type PickerOption = {
  id: string;
  leading: ReactElement;
  subtitle?: string;
  depth?: number;
  parentName?: string;
};

type PickerOptionRowProps = {
  name: string;
  option: PickerOption;
  /** Search results omit their ancestors, so they display the parent's name and no indent. */
  isFlat: boolean;
  isSelected: boolean;
  onPress: () => void;
};

export function PickerOptionRow({
  name,
  option,
  isFlat,
  isSelected,
  onPress,
}: PickerOptionRowProps): ReactElement {
  const { leading, subtitle, depth = 0, parentName } = option;
  const indentation = isFlat ? 0 : Math.min(depth, MAX_INDENT_LEVELS) * spacing.xl;
  return (
    <ListRow
      title={name}
      subtitle={isFlat ? (parentName ?? subtitle) : subtitle}
      leading={leading}
      isSelected={isSelected}
      onPress={onPress}
      style={{ paddingLeft: spacing.screen + indentation }}
    />
  );
}
