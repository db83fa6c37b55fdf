import { type ReactElement, useState } from "react";

import { ListRow } from "@/components/lists/ListRow";
import { MenuSheet } from "@/components/overlays/MenuSheet";
import type { IconName } from "@/components/primitives/Icon";

type ChoiceRowProps<Value> = {
  icon: IconName;
  title: string;
  value: Value;
  options: readonly Value[];
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
};

/** A setting whose few values are chosen in a sheet. */
export function ChoiceRow<Value>({
  icon,
  title,
  value,
  options,
  getLabel,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        hasChevron
        icon={icon}
        title={title}
        value={getLabel(value)}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        items={options.map((option) => ({
          label: getLabel(option),
          isSelected: option === value,
          onPress: () => option !== value && onChange(option),
        }))}
      />
    </>
  );
}
