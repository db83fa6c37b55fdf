import { QueryClient } from "@tanstack/react-query";

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Requests fail at once when offline, so that screens can say so and offer a retry.
      queries: { networkMode: "always", retry: false, gcTime: Infinity, structuralSharing: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
