import { type ReactElement, type ReactNode, useState } from "react";

import { ChoiceDialog } from "./ChoiceDialog";
import type { ChoiceRequest } from "./DialogCard";
import { type PromptRequest, PromptSheet } from "./PromptSheet";
import {
  type ChoiceOptions,
  type ConfirmOptions,
  DialogContext,
  type DialogControls,
  type PromptOptions,
} from "./use-dialog";

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [choiceRequest, setChoiceRequest] = useState<ChoiceRequest | null>(null);
  const [promptRequest, setPromptRequest] = useState<PromptRequest | null>(null);
  const [controls] = useState(() => createDialogControls(setChoiceRequest, setPromptRequest));
  return (
    <DialogContext value={controls}>
      {children}
      {choiceRequest && <ChoiceDialog request={choiceRequest} />}
      <PromptSheet request={promptRequest} />
    </DialogContext>
  );
}

function createDialogControls(
  setChoiceRequest: (request: ChoiceRequest | null) => void,
  setPromptRequest: (request: PromptRequest | null) => void,
): DialogControls {
  function choose<Value>({ options, ...text }: ChoiceOptions<Value>): Promise<Value | null> {
    return new Promise((resolve) => {
      function closeDialog(value: Value | null): void {
        setChoiceRequest(null);
        resolve(value);
      }
      const buttons = options.map(({ value, ...button }) => ({
        ...button,
        onPress: () => closeDialog(value),
      }));
      setChoiceRequest({ ...text, buttons, onCancel: () => closeDialog(null) });
    });
  }

  async function confirm({
    confirmLabel,
    isDestructive,
    ...text
  }: ConfirmOptions): Promise<boolean> {
    const options = [{ value: true, label: confirmLabel, isDestructive }];
    return (await choose({ ...text, options })) ?? false;
  }

  function prompt(options: PromptOptions): Promise<string | null> {
    return new Promise((resolve) => {
      function closePrompt(text: string | null): void {
        setPromptRequest(null);
        resolve(text);
      }
      setPromptRequest({ ...options, onClose: closePrompt });
    });
  }

  return { choose, confirm, prompt };
}
