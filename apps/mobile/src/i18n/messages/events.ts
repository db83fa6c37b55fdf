import { defineMessages } from "../define-messages";

export const events = defineMessages({
  en: {},
  de: {},
  es: {},
});
