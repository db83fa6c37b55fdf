import type { ReactElement } from "react";
import { type Control, useFieldArray } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { IconButton } from "@/components/buttons/IconButton";
import { FormTextField } from "@/components/inputs/FormTextField";
import type { ContactDetailKind } from "@/domain/contacts/contact-links";
import { MAX_CONTACT_DETAIL_COUNT, MAX_CONTACT_DETAIL_LENGTH } from "@/domain/tables/field-limits";
import { useTranslate } from "@/i18n";
import { isEmailAddress } from "@/lib/email";
import { sizes, spacing } from "@/theme";

import type { ContactFormValues } from "./contact-form-values";

type DetailFieldsProps = { control: Control<ContactFormValues>; kind: ContactDetailKind };

/** The editable list of a contact's phone numbers or e-mail addresses. */
export function DetailFields({ control, kind }: DetailFieldsProps): ReactElement {
  const translate = useTranslate();
  const { fields, append, remove } = useFieldArray({ control, name: kind });

  function validateDetail(value: string): string | true {
    const isValid = kind === "phones" || value.trim() === "" || isEmailAddress(value);
    return isValid || translate("auth.emailInvalid");
  }

  function getLabel(index: number): string {
    return index === 0
      ? translate(`contacts.${kind}.title`)
      : translate(`contacts.${kind}.numbered`, { number: index + 1 });
  }

  return (
    <View style={styles.fields}>
      {fields.map((field, index) => (
        <FormTextField
          key={field.id}
          control={control}
          name={`${kind}.${index}.value`}
          label={getLabel(index)}
          isLabelHidden={index > 0}
          rules={{ validate: validateDetail }}
          maxLength={MAX_CONTACT_DETAIL_LENGTH}
          inputMode={kind === "phones" ? "tel" : "email"}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          trailing={
            fields.length > 1 && (
              <IconButton
                icon="remove-circle-outline"
                label={translate("common.removeItem", { name: getLabel(index) })}
                color="textSecondary"
                size={sizes.icon}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {fields.length < MAX_CONTACT_DETAIL_COUNT && (
        <Button
          variant="plain"
          size="small"
          icon="add"
          label={translate(`contacts.${kind}.add`)}
          onPress={() => append({ value: "" })}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  addButton: { alignSelf: "flex-start", marginVertical: -spacing.sm, paddingHorizontal: 0 },
});
