import type { SheetVisibilityProps } from "./Sheet";

/** What every picker sheet takes. A picker reports the choice and then closes. */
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
