import { defineMessages } from "../define-messages";

export const schedule = defineMessages({
  en: {},
  de: {},
  es: {},
});
