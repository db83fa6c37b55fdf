import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { Touchable } from "@/components/primitives/Touchable";
import { sizes } from "@/theme";

type SelectionCheckboxProps = { label: string; isSelected: boolean; onPress: () => void };

/** It is square, so that it is not mistaken for the round checkbox that completes a task. */
export function SelectionCheckbox({
  label,
  isSelected,
  onPress,
}: SelectionCheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <Icon
        name={isSelected ? "checkbox" : "square-outline"}
        size={sizes.iconLarge}
        color={isSelected ? "primary" : "outline"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
