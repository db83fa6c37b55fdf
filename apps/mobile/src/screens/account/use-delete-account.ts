import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/client";
import { useAccount } from "@/data/account/account-context";
import { useAuthControls } from "@/data/auth/hooks";

/** The mutation takes the current password. It also removes the user's data from this device. */
export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  const { api, realtime, removeStoredData } = useAccount();
  const { signOut } = useAuthControls();
  return useMutation({
    mutationFn: async (currentPassword) => {
      // The server closes the socket before it responds, which the app would treat as session
      // expiry.
      realtime.disconnect();
      await unwrapResponse(api.POST("/account/delete", { body: { currentPassword } }));
    },
    onError: () => realtime.connect(),
    onSuccess: async () => {
      await signOut();
      // A sync that got its 401 first has ended the session and kept the data.
      await removeStoredData();
    },
  });
}
