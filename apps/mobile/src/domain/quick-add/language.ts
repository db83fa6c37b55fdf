export type ParserLanguage = "en" | "de" | "es";

export function getParserLanguage(locale: string): ParserLanguage {
  const [language] = locale.split("-");
  return language === "de" || language === "es" ? language : "en";
}
