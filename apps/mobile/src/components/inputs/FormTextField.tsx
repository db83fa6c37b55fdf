import type { ReactElement } from "react";
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

export type FormTextFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = Omit<
  TextFieldProps,
  "value" | "onChangeText" | "onBlur" | "ref"
> &
  Pick<UseControllerProps<Values, Name>, "control" | "name" | "rules">;

/** A TextField bound to a react-hook-form field. A validation error takes precedence over `error`. */
export function FormTextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  error,
  ...fieldProps
}: FormTextFieldProps<Values, Name>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}
