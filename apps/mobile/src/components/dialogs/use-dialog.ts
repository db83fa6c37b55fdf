import { createContext } from "react";

import { useRequiredContext } from "@/lib/use-required-context";

type DialogText = { title: string; message?: string; cancelLabel?: string };

export type ChoiceOptions<Value> = DialogText & {
  options: readonly { value: Value; label: string; isDestructive?: boolean }[];
};

export type ConfirmOptions = DialogText & { confirmLabel: string; isDestructive?: boolean };

export type PromptOptions = {
  title: string;
  label: string;
  confirmLabel: string;
  initialValue?: string;
  placeholder?: string;
  maxLength?: number;
  /** Accepts blank text. */
  isOptional?: boolean;
  onChangeText?: (text: string) => void;
};

/** A cancelled dialog resolves to false or null. */
export type DialogControls = {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  choose: <const Value>(options: ChoiceOptions<Value>) => Promise<Value | null>;
  /** Resolves to the trimmed text. */
  prompt: (options: PromptOptions) => Promise<string | null>;
};

export const DialogContext = createContext<DialogControls | null>(null);

export function useDialog(): DialogControls {
  return useRequiredContext(DialogContext, "OverlayProvider");
}
