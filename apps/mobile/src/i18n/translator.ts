import { mapValues, memoize } from "es-toolkit";
import { I18n } from "i18n-js";

import type { PluralMessage } from "@/i18n/messages/define-messages";

import { getLanguage } from "./locale-settings";
import { messagesByArea } from "./messages";

type KeyPath<Tree> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends string | PluralMessage
    ? `${Key}`
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & (string | number)];

type Areas = typeof messagesByArea;

export type MessageKey = KeyPath<{ [Area in keyof Areas]: Areas[Area]["en"] }>;
type MessageParameters = Record<string, string | number>;
export type Translate = (key: MessageKey, parameters?: MessageParameters) => string;

export const createTranslator = memoize((locale: string): Translate => {
  const language = getLanguage(locale);
  const messages = mapValues(messagesByArea, (area) => area[language]);
  const i18n = new I18n({}, { locale: language });
  // The constructor would copy every message before the first frame.
  i18n.translations = { [language]: messages };
  // The default replaces one placeholder at a time, so it also expands a `%{name}` in user text.
  i18n.interpolate = (_, message, parameters) =>
    message.replace(/%\{(\w+)\}/g, (placeholder, name) => String(parameters[name] ?? placeholder));
  const getConstantMessage = memoize((key: MessageKey) => i18n.t(key));
  return (key, parameters) => (parameters ? i18n.t(key, parameters) : getConstantMessage(key));
});
