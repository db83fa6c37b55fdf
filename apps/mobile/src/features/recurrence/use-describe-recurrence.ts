import { useFormatters, useLocaleSettings, useTranslate } from "@/i18n";

import { describeRecurrence, type DescriptionOptions } from "./describe-recurrence";

export function useDescribeRecurrence(): (rule: string, options?: DescriptionOptions) => string {
  const translate = useTranslate();
  const formatters = useFormatters();
  const settings = useLocaleSettings();
  return (rule, options) => describeRecurrence(rule, { translate, formatters, settings }, options);
}
