import { defineMessages } from "../define-messages";

export const planDay = defineMessages({
  en: {},
  de: {},
  es: {},
});
