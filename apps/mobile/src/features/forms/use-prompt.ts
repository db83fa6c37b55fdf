import { type PromptOptions, useDialog } from "@/components/dialogs/use-dialog";

import { useDrafts } from "./use-drafts";

/** Resolves to the trimmed text, or to null if the user cancelled. */
type PromptForText = (draftKey: string, options: PromptOptions) => Promise<string | null>;

/** The text of an interrupted prompt is restored in the next one with the same `draftKey`. */
export function usePrompt(): PromptForText {
  const dialog = useDialog();
  const drafts = useDrafts();

  return async function promptForText(draftKey, options) {
    const answer = await dialog.prompt({
      ...options,
      initialValue: drafts.getDraft(draftKey)?.text ?? options.initialValue,
      onChangeText: (text) => drafts.setDraft(draftKey, { text }),
    });
    drafts.removeDraft(draftKey);
    return answer;
  };
}
