import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

/** Reads a value that the user can change in the system's settings, and again on each return. */
export function useSystemSetting<Value>(
  name: string,
  readValue: () => Promise<Value>,
): UseQueryResult<Value> {
  const query = useQuery({
    queryKey: [name],
    queryFn: readValue,
    // A finite time keeps the answer out of the persisted cache.
    gcTime: 0,
  });
  const { refetch } = query;

  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => void refetch());
    return (): void => subscription.remove();
  }, [refetch]);

  return query;
}
