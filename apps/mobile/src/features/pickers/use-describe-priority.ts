import { useTranslate } from "@/i18n";

export const PRIORITIES = [1, 2, 3, 4] as const;
export const DEFAULT_PRIORITY = 4;

export function useDescribePriority(): (priority: number) => string {
  const translate = useTranslate();
  return (priority) => {
    const level = PRIORITIES.find((candidate) => candidate === priority) ?? DEFAULT_PRIORITY;
    return translate(`pickers.priority.levels.${level}`);
  };
}
