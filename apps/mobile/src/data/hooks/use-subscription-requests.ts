import { unwrapResponse } from "@/api/client";
import { useAccount } from "@/data/account/account-context";
import type { OutsideCalendar, Schemas } from "@/domain/tables/rows";

import { useSendRequestAndSync } from "./use-send-request-and-sync";

/** Each request needs a connection. */
type SubscriptionRequests = {
  addSubscription: (body: Schemas["SubscriptionRequest"]) => Promise<OutsideCalendar>;
  /** If the calendar cannot be read, the result's `errorCode` names the cause. */
  refreshSubscription: (subscriptionId: string) => Promise<OutsideCalendar>;
  /** Resolves before the row leaves the tables, so that its screen can close first. */
  removeSubscription: (subscriptionId: string) => Promise<void>;
};

function buildOptions(subscriptionId: string): { params: { path: { subscription_id: string } } } {
  return { params: { path: { subscription_id: subscriptionId } } };
}

export function useSubscriptionRequests(): SubscriptionRequests {
  const { api, engine } = useAccount();
  const sendRequestAndSync = useSendRequestAndSync();
  return {
    addSubscription: (body) => sendRequestAndSync(api.POST("/calendar-subscriptions", { body })),
    refreshSubscription: (id) =>
      sendRequestAndSync(
        api.POST("/calendar-subscriptions/{subscription_id}/refresh", buildOptions(id)),
      ),
    removeSubscription: async (id): Promise<void> => {
      await unwrapResponse(
        api.DELETE("/calendar-subscriptions/{subscription_id}", buildOptions(id)),
      );
      void engine.requestSync();
    },
  };
}
