import type { SheetVisibilityProps } from "./Sheet";

/** The props of every picker sheet. A picker calls `onSelect` and then `onClose`. */
export type PickerSheetProps<Value> = SheetVisibilityProps & { onSelect: (value: Value) => void };

export function createSelectHandler<Value>({
  onSelect,
  onClose,
}: PickerSheetProps<Value>): (value: Value) => void {
  return (value) => {
    onSelect(value);
    onClose();
  };
}
