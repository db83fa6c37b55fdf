import { isEqual, pickBy } from "es-toolkit";
import { useEffect, useEffectEvent } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { useToast } from "@/components/toasts/use-toast";
import { useTranslate } from "@/i18n";

import { useDrafts } from "./use-drafts";

/**
 * Persists the unsaved values of `form` for this user, and restores them when a form with the same
 * `draftKey` opens. Session expiry, a reload and process termination show no discard confirmation.
 */
export function useFormDraft<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  draftKey: string,
  secretName?: keyof Values,
): { removeDraft: () => void } {
  const translate = useTranslate();
  const { showToast } = useToast();
  const drafts = useDrafts();

  const restoreDraft = useEffectEvent(() => {
    const changedValues = drafts.getDraft(draftKey);
    if (changedValues) {
      form.reset({ ...form.getValues(), ...changedValues }, { keepDefaultValues: true });
      showToast({ message: translate("common.draftRestored") });
    }
  });

  const storeDraft = useEffectEvent((values: FieldValues) => {
    const defaultValues: FieldValues = form.formState.defaultValues ?? {};
    drafts.setDraft(
      draftKey,
      pickBy(values, (value, name) => name !== secretName && !isEqual(value, defaultValues[name])),
    );
  });

  useEffect(() => {
    restoreDraft();
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => storeDraft(values),
    });
  }, [form]);

  return { removeDraft: () => drafts.removeDraft(draftKey) };
}
