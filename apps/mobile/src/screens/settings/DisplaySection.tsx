import type { ReactElement } from "react";

import { SectionHeader } from "@/components/lists/SectionHeader";
import { useCurrentUser } from "@/data/hooks/rows";
import type { User } from "@/domain/tables/rows";
import { useUpdateUser } from "@/features/settings/use-update-user";
import {
  getDeviceLocaleSettings,
  getLanguage,
  type Language,
  LANGUAGES,
  useTranslate,
} from "@/i18n";

import { ChoiceRow } from "./ChoiceRow";

/** Each in its own language, so that it can be found whichever one is active. */
const LANGUAGE_NAMES: Record<Language, string> = { en: "English", de: "Deutsch", es: "Español" };
const THEMES: User["theme"][] = ["system", "light", "dark"];

export function DisplaySection(): ReactElement {
  const translate = useTranslate();
  const updateUser = useUpdateUser();
  const user = useCurrentUser();
  return (
    <>
      <SectionHeader title={translate("settings.sections.display")} />
      <ChoiceRow
        icon="language-outline"
        title={translate("settings.language")}
        value={getLanguage(user.locale)}
        options={LANGUAGES}
        getLabel={(language) => LANGUAGE_NAMES[language]}
        onChange={(language) => updateUser({ locale: getLocale(language) })}
      />
      <ChoiceRow
        icon="contrast-outline"
        title={translate("settings.theme")}
        value={user.theme}
        options={THEMES}
        getLabel={(theme) => translate(`settings.themes.${theme}`)}
        onChange={(theme) => updateUser({ theme })}
      />
    </>
  );
}

/** The device's own language keeps its region, which decides the format of dates and numbers. */
function getLocale(language: Language): string {
  const { locale } = getDeviceLocaleSettings();
  return locale.startsWith(`${language}-`) ? locale : language;
}
