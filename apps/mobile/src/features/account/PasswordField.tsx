import type { ReactElement } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";

import { FormTextField, type FormTextFieldProps } from "@/components/inputs/FormTextField";
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@/domain/tables/field-limits";
import { useTranslate } from "@/i18n";

/** With `isNew`, it enforces the minimum length and lets the system suggest a password. */
export function PasswordField<Values extends FieldValues, Name extends FieldPath<Values>>({
  isNew,
  ...fieldProps
}: FormTextFieldProps<Values, Name> & { isNew?: boolean }): ReactElement {
  const translate = useTranslate();

  function validatePassword(password: string): string | true {
    // The server counts code points, not UTF-16 units.
    const { length } = [...password];
    if (length > MAX_PASSWORD_LENGTH) {
      return translate("auth.passwordTooLong", { length: MAX_PASSWORD_LENGTH });
    }
    if (isNew && length < MIN_PASSWORD_LENGTH) {
      return translate("auth.passwordTooShort", { length: MIN_PASSWORD_LENGTH });
    }
    return length > 0 || translate("auth.passwordRequired");
  }

  return (
    <FormTextField
      secureTextEntry
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      placeholder={
        isNew ? translate("auth.passwordPlaceholder", { length: MIN_PASSWORD_LENGTH }) : undefined
      }
      rules={{ validate: validatePassword }}
      {...fieldProps}
    />
  );
}
