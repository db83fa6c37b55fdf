import { defineMessages } from "../define-messages";

export const reminders = defineMessages({
  en: {},
  de: {},
  es: {},
});
