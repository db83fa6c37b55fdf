import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { FormTextField } from "@/components/inputs/FormTextField";
import { FormScreen } from "@/components/layout/FormScreen";
import { useTable } from "@/data/hooks/rows";
import { useSubscriptionRequests } from "@/data/hooks/use-subscription-requests";
import { getDefaultCalendarColor } from "@/domain/calendars/calendars";
import { MAX_CALENDAR_NAME_LENGTH, MAX_CALENDAR_URL_LENGTH } from "@/domain/tables/field-limits";
import { ConfirmEmailCard } from "@/features/account/ConfirmEmailCard";
import { SubmitButton } from "@/features/errors/SubmitButton";
import { useCloseForm } from "@/features/forms/use-close-form";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { AddressGuide } from "./AddressGuide";
import { type CalendarAppearance, CalendarAppearanceFields } from "./CalendarAppearanceFields";

export function AddSubscriptionScreen(): ReactElement {
  const translate = useTranslate();
  const { addSubscription } = useSubscriptionRequests();
  const calendarCount = useTable("calendarSubscriptions").size;
  const [appearance, setAppearance] = useState<CalendarAppearance>({
    color: getDefaultCalendarColor(calendarCount),
    contextId: null,
  });
  // The address is a secret, so this form stores no draft.
  const { control, handleSubmit, setFocus } = useForm({ defaultValues: { url: "", name: "" } });
  const closeForm = useCloseForm(useFormState({ control }).isDirty);

  const { mutate, isPending, error } = useMutation({ mutationFn: addSubscription });
  const submitForm = handleSubmit((values) =>
    mutate(
      { ...values, ...appearance },
      { onSuccess: ({ name }) => closeForm(translate("calendars.added", { name })) },
    ),
  );

  return (
    <FormScreen
      title={translate("calendars.add")}
      footer={
        <SubmitButton
          label={translate("calendars.subscribe")}
          isPending={isPending}
          error={error}
          onPress={submitForm}
        />
      }
    >
      <ConfirmEmailCard messageKey="calendars.confirmEmail" />
      <AddressGuide />
      <FormTextField
        control={control}
        name="url"
        rules={{ required: translate("calendars.addressRequired") }}
        label={translate("calendars.address")}
        placeholder={translate("calendars.addressPlaceholder")}
        maxLength={MAX_CALENDAR_URL_LENGTH}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("name")}
      />
      <FormTextField
        control={control}
        name="name"
        rules={{ validate: (name) => name.trim() !== "" || translate("common.nameRequired") }}
        label={translate("calendars.name")}
        placeholder={translate("calendars.namePlaceholder")}
        maxLength={MAX_CALENDAR_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={isPending ? undefined : submitForm}
      />
      <View style={styles.rows}>
        <CalendarAppearanceFields
          value={appearance}
          onChange={(fields) => setAppearance({ ...appearance, ...fields })}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.screen, marginVertical: -spacing.sm },
});
