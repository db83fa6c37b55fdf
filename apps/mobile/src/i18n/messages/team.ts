import { defineMessages } from "../define-messages";

export const team = defineMessages({
  en: {},
  de: {},
  es: {},
});
