import { type ReactElement, useState } from "react";

import { Button } from "@/components/buttons/Button";
import { TextField } from "@/components/inputs/TextField";
import { Sheet } from "@/components/overlays/Sheet";
import { SheetForm } from "@/components/overlays/SheetForm";

import type { PromptOptions } from "./use-dialog";

export type PromptRequest = PromptOptions & { onClose: (text: string | null) => void };

/** Asks for one line of text. It is a sheet because Android has no system prompt. */
export function PromptSheet({ request }: { request: PromptRequest | null }): ReactElement {
  return (
    <Sheet isOpen={request !== null} title={request?.title} onClose={() => request?.onClose(null)}>
      {request && <PromptForm {...request} />}
    </Sheet>
  );
}

function PromptForm({
  label,
  confirmLabel,
  initialValue = "",
  placeholder,
  maxLength,
  isOptional,
  onChangeText,
  onClose,
}: PromptRequest): ReactElement {
  const [text, setText] = useState(initialValue);
  const canSubmit = isOptional || text.trim() !== "";

  function changeText(nextText: string): void {
    setText(nextText);
    onChangeText?.(nextText);
  }

  function submitText(): void {
    if (canSubmit) {
      onClose(text.trim());
    }
  }

  return (
    <SheetForm>
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        placeholder={placeholder}
        maxLength={maxLength}
        enterKeyHint="done"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <Button label={confirmLabel} disabled={!canSubmit} onPress={submitText} />
    </SheetForm>
  );
}
