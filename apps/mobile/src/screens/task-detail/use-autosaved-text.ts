import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";

type AutosavedText = {
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => Promise<void>;
};

export const AUTOSAVE_DELAY_MS = 800;

/**
 * Returns the props of an input that saves after a debounce, on blur, on unmount and when the app
 * leaves the foreground. From the first keystroke until blur it ignores changes to `savedText`.
 * `saveText` also gets the text that the input showed before, and resolves to false if it must be
 * retried.
 */
export function useAutosavedText(
  savedText: string,
  saveText: (text: string, baseText: string) => Promise<boolean>,
): AutosavedText {
  const [typedText, setTypedText] = useState<string | null>(null);
  const unsavedTextRef = useRef<string | null>(null);
  const baseTextRef = useRef(savedText);

  async function flushText(): Promise<void> {
    const text = unsavedTextRef.current;
    if (text === null) {
      return;
    }
    unsavedTextRef.current = null;
    const baseText = baseTextRef.current;
    baseTextRef.current = text;
    const isSaved = await saveText(text, baseText);
    if (!isSaved) {
      baseTextRef.current = baseText;
      unsavedTextRef.current = unsavedTextRef.current ?? text;
    }
  }

  const flushLatestText = useEffectEvent(() => void flushText());

  useEffect(() => {
    if (typedText === null) {
      return;
    }
    const timeoutId = setTimeout(() => flushLatestText(), AUTOSAVE_DELAY_MS);
    return (): void => clearTimeout(timeoutId);
  }, [typedText]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => flushLatestText());
    return (): void => {
      subscription.remove();
      flushLatestText();
    };
  }, []);

  return {
    value: typedText ?? savedText,
    onChangeText: (text) => {
      if (typedText === null) {
        baseTextRef.current = savedText;
      }
      unsavedTextRef.current = text;
      setTypedText(text);
    },
    onBlur: async () => {
      await flushText();
      if (unsavedTextRef.current === null) {
        setTypedText(null);
      }
    },
  };
}
