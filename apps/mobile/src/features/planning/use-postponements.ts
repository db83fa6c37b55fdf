import { useAccount } from "@/data/account/account-context";
import type { Postponements } from "@/domain/planning/postponements";

const PREFERENCE_KEY = "planning.postponements";

type PostponementStore = {
  getPostponements: () => Postponements;
  setPostponements: (postponements: Postponements) => void;
};

/** The postponements made on this device. It does not subscribe, because every task row calls it. */
export function usePostponements(): PostponementStore {
  const { preferences } = useAccount();
  return {
    getPostponements: () => (preferences.state.getState()[PREFERENCE_KEY] ?? {}) as Postponements,
    setPostponements: (postponements) => void preferences.setValue(PREFERENCE_KEY, postponements),
  };
}
