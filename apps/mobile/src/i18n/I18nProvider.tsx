import { createContext, type ReactElement, type ReactNode } from "react";
import { weakMapMemoize } from "reselect";

import { useRequiredContext } from "@/lib/use-required-context";

import { createFormatters, type Formatters } from "./formatters";
import type { LocaleSettings } from "./locale-settings";
import { createTranslator, type Translate } from "./translator";

export type Localization = {
  settings: LocaleSettings;
  translate: Translate;
  formatters: Formatters;
};

const LocalizationContext = createContext<Localization | null>(null);

// Keyed by value, so that a new `settings` object with equal fields re-renders no consumer.
const getLocalization = weakMapMemoize(
  (
    locale: string,
    timeZone: string,
    timeFormat: LocaleSettings["timeFormat"],
    firstDayOfWeek: number,
  ): Localization => {
    const settings = { locale, timeZone, timeFormat, firstDayOfWeek };
    return {
      settings,
      translate: createTranslator(locale),
      formatters: createFormatters(settings),
    };
  },
);

type I18nProviderProps = { settings: LocaleSettings; children: ReactNode };

export function I18nProvider({ settings, children }: I18nProviderProps): ReactElement {
  const { locale, timeZone, timeFormat, firstDayOfWeek } = settings;
  const localization = getLocalization(locale, timeZone, timeFormat, firstDayOfWeek);
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}

export function useLocalization(): Localization {
  return useRequiredContext(LocalizationContext, "I18nProvider");
}

export function useTranslate(): Translate {
  return useLocalization().translate;
}

export function useFormatters(): Formatters {
  return useLocalization().formatters;
}

export function useLocaleSettings(): LocaleSettings {
  return useLocalization().settings;
}
