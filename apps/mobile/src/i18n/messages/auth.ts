import { defineMessages } from "../define-messages";

export const auth = defineMessages({
  en: {},
  de: {},
  es: {},
});
