import { useToast } from "@/components/toasts/use-toast";

import { useDescribeError } from "./use-describe-error";

/** Returns a function that reports a failed request, for an action that has no form. */
export function useShowErrorToast(): (error: unknown) => void {
  const describeError = useDescribeError();
  const { showToast } = useToast();
  return (error) => showToast({ message: describeError(error) });
}
