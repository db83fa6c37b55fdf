import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";

import { useAccount } from "@/data/account/account-context";
import type { BillingService, Plan } from "@/services/billing";
import { useServices } from "@/services/provider";

import { useCurrentUser } from "./rows";

const PLAN_QUERY_KEY = ["plan"];

type TierMutation = UseMutationResult<Plan, Error, Plan["tier"]>;

function useBillingService(): BillingService {
  return useServices().createBillingService(useAccount().api);
}

/** Refetches when the synced user row changes the plan, as after a confirmation elsewhere. */
export function usePlan(): UseQueryResult<Plan> {
  const billing = useBillingService();
  const { tier, emailConfirmed } = useCurrentUser();
  const query = useQuery({ queryKey: PLAN_QUERY_KEY, queryFn: billing.getPlan });
  const { refetch } = query;
  useEffect(() => void refetch(), [refetch, tier, emailConfirmed]);
  return query;
}

export function useTierMutation(): TierMutation {
  const billing = useBillingService();
  const queryClient = useQueryClient();
  const { engine } = useAccount();
  const callsByTier: Record<Plan["tier"], () => Promise<Plan>> = {
    trial: billing.startTrial,
    premium: () => billing.purchase("premium"),
    free: billing.cancel,
  };
  return useMutation({
    mutationFn: (tier) => callsByTier[tier](),
    onSuccess: async (plan) => {
      // The new limits reach the rest of the app on the user row.
      await engine.requestSync();
      queryClient.setQueryData(PLAN_QUERY_KEY, plan);
    },
  });
}
