import { defineMessages } from "../define-messages";

export const messages = defineMessages({
  en: {},
  de: {},
  es: {},
});
