import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { useApiClient } from "@/data/auth/hooks";
import { useServices } from "@/services/provider";

const QUERY_KEY = ["calendarFeed"];

type CalendarFeed = {
  /** The feed's URL; null while the feed is disabled. */
  urlQuery: UseQueryResult<string | null>;
  /** Creates the feed for `true` and revokes it for `false`. */
  toggleMutation: UseMutationResult<unknown, Error, boolean>;
};

export function useCalendarFeed(): CalendarFeed {
  const api = useApiClient();
  const { server } = useServices();
  const queryClient = useQueryClient();

  const urlQuery = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => unwrapResponse(api.GET("/calendar-feed")),
    select: ({ path }) => path && server.url + path,
    // Another device may revoke the URL, so it is not cached after this screen unmounts.
    gcTime: 0,
  });
  const toggleMutation = useMutation({
    mutationFn: (isOn: boolean) =>
      unwrapResponse(isOn ? api.POST("/calendar-feed") : api.DELETE("/calendar-feed")),
    onSuccess: (status) => queryClient.setQueryData(QUERY_KEY, status),
  });
  return { urlQuery, toggleMutation };
}
