import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import type { ComponentPropsWithRef, ComponentType, ReactElement } from "react";
import { TextInput } from "react-native";

import { useIsInBottomSheet } from "./use-is-in-bottom-sheet";

type InputProps = ComponentPropsWithRef<typeof TextInput>;

/** A sheet moves above the keyboard only for the library's own input. */
export function SheetAwareInput(props: InputProps): ReactElement {
  const isInSheet = useIsInBottomSheet();
  const Input = isInSheet ? (BottomSheetTextInput as ComponentType<InputProps>) : TextInput;
  return <Input {...props} />;
}
