import { defineMessages } from "../define-messages";

export const workingDay = defineMessages({
  en: {},
  de: {},
  es: {},
});
