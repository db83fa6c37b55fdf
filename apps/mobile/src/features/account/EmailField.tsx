import type { ReactElement } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";

import { FormTextField, type FormTextFieldProps } from "@/components/inputs/FormTextField";
import { useTranslate } from "@/i18n";
import { isEmailAddress } from "@/lib/email";

export function EmailField<Values extends FieldValues, Name extends FieldPath<Values>>(
  props: Omit<FormTextFieldProps<Values, Name>, "label"> & { label?: string },
): ReactElement {
  const translate = useTranslate();
  return (
    <FormTextField
      label={translate("auth.email")}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      rules={{
        required: translate("auth.emailRequired"),
        validate: (email) => isEmailAddress(email) || translate("auth.emailInvalid"),
      }}
      {...props}
    />
  );
}
