import { defineMessages } from "../define-messages";

export const calendar = defineMessages({
  en: {},
  de: {},
  es: {},
});
