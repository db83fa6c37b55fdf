import { type ApiClient, unwrapResponse } from "@/api/client";
import type { Schemas } from "@/domain/tables/rows";

export type Plan = Schemas["Plan"];

/** Each call resolves to the resulting plan. One that fails leaves the tier unchanged. */
export type BillingService = {
  getPlan: () => Promise<Plan>;
  startTrial: () => Promise<Plan>;
  purchase: (tier: Schemas["PurchaseRequest"]["tier"]) => Promise<Plan>;
  cancel: () => Promise<Plan>;
};

export function createBillingService(api: ApiClient): BillingService {
  return {
    getPlan: () => unwrapResponse(api.GET("/billing/plan")),
    startTrial: () => unwrapResponse(api.POST("/billing/trial")),
    purchase: (tier) => unwrapResponse(api.POST("/billing/purchase", { body: { tier } })),
    cancel: () => unwrapResponse(api.POST("/billing/cancel")),
  };
}
