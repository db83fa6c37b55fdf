import { useTable } from "@/data/hooks/rows";
import { useDevicePreference } from "@/data/hooks/use-device-preference";
import { EMPTY_FILTER, type ItemFilter, pruneFilter } from "@/domain/filters/filters";

/** Returns the persisted context and contact filter of `screenName`, with its setter. */
export function useItemFilter(
  screenName: "tasks" | "calendar",
): [ItemFilter, (filter: ItemFilter) => void] {
  const [storedFilter, setFilter] = useDevicePreference(`${screenName}.filter`, EMPTY_FILTER);
  return [pruneFilter(storedFilter, useTable("contexts"), useTable("contacts")), setFilter];
}
