import { defineMessages } from "../define-messages";

export const filters = defineMessages({
  en: {},
  de: {},
  es: {},
});
