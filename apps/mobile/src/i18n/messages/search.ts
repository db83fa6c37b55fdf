import { defineMessages } from "../define-messages";

export const search = defineMessages({
  en: {},
  de: {},
  es: {},
});
