import { isEqual, pickBy } from "es-toolkit";
import { useLocalSearchParams, useRoute } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { useToast } from "@/components/ui/use-toast";
import { useDevicePreference } from "@/data/use-device-preference";
import { useTranslate } from "@/i18n";

type FormDraft = { route: { name: string; params: object }; changedValues: FieldValues };

/**
 * Stores the unsaved values of the last edited form, and restores them when its route opens again.
 * A reload, a browser's Back button and the end of the app's process all skip the discard guard.
 */
export function useFormDraft<Values extends FieldValues>(
  form: UseFormReturn<Values>,
): { removeDraft: () => void } {
  const translate = useTranslate();
  const { showToast } = useToast();
  const route = { name: useRoute().name, params: useLocalSearchParams() };
  const [draft, setDraft] = useDevicePreference<FormDraft | null>("formDraft", null);

  const restoreDraft = useEffectEvent(() => {
    if (!draft || !isEqual(draft.route, route)) {
      return;
    }
    form.reset({ ...form.getValues(), ...draft.changedValues }, { keepDefaultValues: true });
    showToast({ message: translate("common.draftRestored") });
  });

  const storeDraft = useEffectEvent((values: FieldValues) => {
    const defaultValues: FieldValues = form.formState.defaultValues ?? {};
    const changedValues = pickBy(values, (value, name) => !isEqual(value, defaultValues[name]));
    setDraft(Object.keys(changedValues).length > 0 ? { route, changedValues } : null);
  });

  useEffect(() => {
    restoreDraft();
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => storeDraft(values),
    });
  }, [form]);

  return { removeDraft: () => setDraft(null) };
}
