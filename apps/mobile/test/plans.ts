import type { Plan } from "@/services/billing";

const MB = 1024 ** 2;
const FREE_LIMITS = {
  openTaskLimit: 30,
  storageLimitBytes: 100 * MB,
  maxFileBytes: 50 * MB,
  rowLimit: 200_000,
  textLimitBytes: 50 * MB,
};
const PREMIUM_LIMITS = {
  ...FREE_LIMITS,
  openTaskLimit: null,
  storageLimitBytes: 10_240 * MB,
  rowLimit: 2_000_000,
  textLimitBytes: 1024 * MB,
};

export function buildPlan({ tier = "free", ...overrides }: Partial<Plan> = {}): Plan {
  return {
    ...(tier === "free" ? FREE_LIMITS : PREMIUM_LIMITS),
    tier,
    trialEndsAt: null,
    premiumUntil: null,
    openTaskCount: 0,
    storageUsedBytes: 0,
    rowCount: 0,
    textUsedBytes: 0,
    freeLimits: FREE_LIMITS,
    premiumLimits: PREMIUM_LIMITS,
    trialEligibility: tier === "free" ? "eligible" : "trial_already_used",
    isSelfServiceUpgradeEnabled: true,
    ...overrides,
  };
}
