import type { FieldValues } from "react-hook-form";

import { useAccount } from "@/data/account/account-context";

type Drafts = {
  getDraft: (draftKey: string) => FieldValues | undefined;
  /** Empty `changedValues` remove the draft. */
  setDraft: (draftKey: string, changedValues: FieldValues) => void;
  removeDraft: (draftKey: string) => void;
};

type FormRoute = { name: string; params: object };

const KEY_PREFIX = "draft:";

/** All forms for a new row of one table share a draft, regardless of their route parameters. */
export function getRouteDraftKey({ name, params }: FormRoute): string {
  return "id" in params ? name + JSON.stringify(params, Object.keys(params).sort()) : name;
}

/** Returns the signed-in user's unsaved input, which sign-out removes with their other data. */
export function useDrafts(): Drafts {
  const { preferences } = useAccount();

  function getDraft(draftKey: string): FieldValues | undefined {
    return preferences.state.getState()[KEY_PREFIX + draftKey] as FieldValues | undefined;
  }

  function removeDraft(draftKey: string): void {
    void preferences.removeValue(KEY_PREFIX + draftKey);
  }

  function setDraft(draftKey: string, changedValues: FieldValues): void {
    if (Object.keys(changedValues).length === 0) {
      removeDraft(draftKey);
    } else {
      void preferences.setValue(KEY_PREFIX + draftKey, changedValues);
    }
  }

  return { getDraft, setDraft, removeDraft };
}
