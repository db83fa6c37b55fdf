import { defineMessages } from "../define-messages";

export const pickers = defineMessages({
  en: {},
  de: {},
  es: {},
});
