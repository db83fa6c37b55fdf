import { defineMessages } from "../define-messages";

export const notifications = defineMessages({
  en: {},
  de: {},
  es: {},
});
