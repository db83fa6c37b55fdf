import { defineMessages } from "../define-messages";

export const contexts = defineMessages({
  en: {},
  de: {},
  es: {},
});
