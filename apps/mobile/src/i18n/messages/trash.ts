import { defineMessages } from "../define-messages";

export const trash = defineMessages({
  en: {},
  de: {},
  es: {},
});
