import { defineMessages } from "../define-messages";

export const quickAdd = defineMessages({
  en: {},
  de: {},
  es: {},
});
