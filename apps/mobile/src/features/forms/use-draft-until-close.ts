import { useEffect, useEffectEvent } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { useAccount } from "@/data/account/account-context";
import { useAuthStore } from "@/data/auth/hooks";

import { useFormDraft } from "./use-form-draft";

/** Like `useFormDraft`, but deletes the draft when the user closes the form. */
export function useDraftUntilClose<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  draftKey: string,
  secretName?: keyof Values,
): void {
  const account = useAccount();
  const authStore = useAuthStore();
  const { removeDraft } = useFormDraft(form, draftKey, secretName);

  const handleUnmount = useEffectEvent(() => {
    const hasSessionEnded = authStore.state.getState().account !== account;
    if (!hasSessionEnded) {
      removeDraft();
    }
  });

  useEffect(() => (): void => handleUnmount(), []);
}
