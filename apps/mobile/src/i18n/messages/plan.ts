import { defineMessages } from "../define-messages";

export const plan = defineMessages({
  en: {},
  de: {},
  es: {},
});
