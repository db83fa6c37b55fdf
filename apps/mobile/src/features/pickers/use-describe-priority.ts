import { LOWEST_PRIORITY, PRIORITIES } from "@/domain/tables/priority";
import { useTranslate } from "@/i18n";

export function useDescribePriority(): (priority: number) => string {
  const translate = useTranslate();
  return (priority) => {
    const level = PRIORITIES.find((candidate) => candidate === priority) ?? LOWEST_PRIORITY;
    return translate(`pickers.priority.levels.${level}`);
  };
}
