import { type ReactElement, useState } from "react";

import { Chip, type ChipProps } from "@/components/buttons/Chip";
import { MenuSheet } from "@/components/overlays/MenuSheet";
import type { IconName } from "@/components/primitives/Icon";

type OptionChipProps<Value> = Pick<
  ChipProps,
  "icon" | "isLabelHidden" | "isSelected" | "onRemove"
> & {
  /** The title of the menu, and the chip's label while no option has `value`. */
  title: string;
  options: readonly { value: Value; label: string; icon?: IconName; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A chip that shows one of several options and opens a menu of them. */
export function OptionChip<Value>({
  title,
  options,
  value,
  onChange,
  ...chipProps
}: OptionChipProps<Value>): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? title}
        aria-label={selectedOption && `${title}: ${selectedOption.label}`}
        icon={chipProps.isSelected ? selectedOption?.icon : undefined}
        hasMenu={!chipProps.icon}
        onPress={() => setIsMenuOpen(true)}
        {...chipProps}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={title}
        items={options.map((option) => ({
          label: option.label,
          icon: option.icon,
          subtitle: option.detail,
          isSelected: option === selectedOption,
          onPress: () => onChange(option.value),
        }))}
      />
    </>
  );
}
