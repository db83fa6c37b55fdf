import type { ReactElement } from "react";

import type { LabeledAction } from "@/components/buttons/Button";
import { ListRow, type ListRowProps } from "@/components/lists/ListRow";

import { Sheet, type SheetVisibilityProps } from "./Sheet";

export type MenuItem = LabeledAction &
  Pick<
    ListRowProps,
    | "icon"
    | "iconColor"
    | "leading"
    | "subtitle"
    | "value"
    | "isSelected"
    | "isDestructive"
    | "disabled"
  >;

type MenuSheetProps = SheetVisibilityProps & { title: string; items: readonly MenuItem[] };

/** A list of actions. Choosing one closes the sheet and then runs it. */
export function MenuSheet({ isOpen, onClose, title, items }: MenuSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {items.map(({ label, onPress, ...rowProps }, index) => (
        <ListRow
          key={`${index}-${label}`}
          {...rowProps}
          title={label}
          hasSeparator={index < items.length - 1}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
