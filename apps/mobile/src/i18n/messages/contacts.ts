import { defineMessages } from "../define-messages";

export const contacts = defineMessages({
  en: {},
  de: {},
  es: {},
});
