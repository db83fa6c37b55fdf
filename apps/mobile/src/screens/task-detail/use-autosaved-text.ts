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
 * `saveText` resolves to false if it must be retried.
 */
export function useAutosavedText(
  savedText: string,
  saveText: (text: string) => Promise<boolean>,
): AutosavedText {
  const [typedText, setTypedText] = useState<string | null>(null);
  const unsavedTextRef = useRef<string | null>(null);

  async function flushText(): Promise<void> {
    const text = unsavedTextRef.current;
    if (text === null) {
      return;
    }
    unsavedTextRef.current = null;
    const isSaved = await saveText(text);
    if (!isSaved && unsavedTextRef.current === null) {
      unsavedTextRef.current = text;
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
