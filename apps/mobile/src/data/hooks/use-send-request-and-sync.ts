import { unwrapResponse } from "@/api/client";
import { useAccount } from "@/data/account/account-context";

/** Like `unwrapResponse`, but resolves only once the local tables show the request's result. */
export function useSendRequestAndSync(): typeof unwrapResponse {
  const { engine } = useAccount();
  return async (request) => {
    const data = await unwrapResponse(request);
    await engine.requestSync();
    return data;
  };
}
