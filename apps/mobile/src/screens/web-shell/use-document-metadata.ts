import { useEffect } from "react";

import { getLanguage, useLocaleSettings } from "@/i18n";
import { setDocumentLanguage, setDocumentThemeColor } from "@/platform/browser/document-metadata";
import { useTheme } from "@/theme";

/** Applies the user's language and theme to the document. */
export function useDocumentMetadata(): void {
  const { locale } = useLocaleSettings();
  const { colors } = useTheme();
  useEffect(() => setDocumentLanguage(getLanguage(locale)), [locale]);
  useEffect(() => setDocumentThemeColor(colors.background), [colors]);
}
