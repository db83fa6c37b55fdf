import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { useAccount } from "@/data/account/account-context";
import { useAuthStore } from "@/data/auth/hooks";

/** The mutation takes the current password. It also removes the user's data from this device. */
export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  const account = useAccount();
  const authStore = useAuthStore();
  return useMutation({
    mutationFn: async (currentPassword) => {
      // The server closes the socket before it responds, which the app would treat as session
      // expiry.
      account.realtime.disconnect();
      await unwrapResponse(account.api.POST("/account/delete", { body: { currentPassword } }));
    },
    onError: () => account.realtime.connect(),
    onSuccess: () => authStore.removeDeletedAccount(account),
  });
}
