import { useLocalization } from "@/i18n";

import { describeRecurrence, type DescriptionOptions } from "./describe-recurrence";

export function useDescribeRecurrence(): (rule: string, options?: DescriptionOptions) => string {
  const localization = useLocalization();
  return (rule, options) => describeRecurrence(rule, localization, options);
}
