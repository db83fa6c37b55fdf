import { defineMessages } from "../define-messages";

export const diary = defineMessages({
  en: {},
  de: {},
  es: {},
});
