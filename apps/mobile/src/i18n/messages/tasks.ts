import { defineMessages } from "../define-messages";

export const tasks = defineMessages({
  en: {},
  de: {},
  es: {},
});
