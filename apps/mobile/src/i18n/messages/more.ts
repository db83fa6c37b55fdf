import { defineMessages } from "../define-messages";

export const more = defineMessages({
  en: {},
  de: {},
  es: {},
});
