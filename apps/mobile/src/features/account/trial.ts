import type { User } from "@/domain/tables/rows";

/** Returns whether `user` can start the trial once their address is confirmed. */
export function isTrialAvailable({ tier, trialEndsAt }: User): boolean {
  return tier === "free" && trialEndsAt === null;
}
