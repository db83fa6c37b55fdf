import type { ApiClient } from "@/api/client";
import { ConnectionError } from "@/api/errors";
import { type BillingService, createBillingService, type Plan } from "@/services/billing";

/** Delegates to the real service until a developer sets `planOverrides` or `shouldFail`. */
export class FakeBilling {
  /** Fields that replace those of the server's plan. While set, no call changes the real tier. */
  planOverrides: Partial<Plan> | null = null;
  /** Makes every call that changes the tier fail. */
  shouldFail = false;

  createService(api: ApiClient): BillingService {
    const service = createBillingService(api);

    const getPlan = async (): Promise<Plan> => ({
      ...(await service.getPlan()),
      ...this.planOverrides,
    });

    const changeTier = async (
      tier: Plan["tier"],
      callServer: () => Promise<Plan>,
    ): Promise<Plan> => {
      if (this.shouldFail) {
        throw new ConnectionError("FakeBilling.shouldFail is true");
      }
      if (this.planOverrides === null) {
        return callServer();
      }
      this.planOverrides = { ...this.planOverrides, tier };
      return getPlan();
    };

    return {
      getPlan,
      startTrial: () => changeTier("trial", service.startTrial),
      purchase: (tier) => changeTier(tier, () => service.purchase(tier)),
      cancel: () => changeTier("free", service.cancel),
    };
  }
}
