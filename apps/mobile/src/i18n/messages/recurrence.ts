import { defineMessages } from "../define-messages";

export const recurrence = defineMessages({
  en: {},
  de: {},
  es: {},
});
