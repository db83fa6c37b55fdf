import { defineMessages } from "../define-messages";

export const web = defineMessages({
  en: {},
  de: {},
  es: {},
});
