import { defineMessages } from "../define-messages";

export const taskDetail = defineMessages({
  en: {},
  de: {},
  es: {},
});
