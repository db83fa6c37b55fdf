export const LANGUAGES = ["en", "de", "es"] as const;
export type Language = (typeof LANGUAGES)[number];

export type LocaleSettings = {
  /** A BCP 47 language tag. */
  locale: string;
  timeZone: string;
  timeFormat: "12h" | "24h";
  /** 0 for Sunday through 6 for Saturday. */
  firstDayOfWeek: number;
};

/** Returns the language of `locale`, or English if the app is not translated into it. */
export function getLanguage(locale: string): Language {
  const languageCode = locale.toLowerCase().split("-")[0];
  return LANGUAGES.find((language) => language === languageCode) ?? "en";
}
