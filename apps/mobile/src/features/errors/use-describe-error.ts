import { ApiError, ConnectionError } from "@/api/errors";
import { useTranslate } from "@/i18n";
import { MS_PER_MINUTE, MS_PER_SECOND } from "@/lib/time";

/** Returns a function that returns the user-facing text for an error code of the server. */
export function useDescribeErrorCode(): (code: ApiError["code"]) => string {
  const translate = useTranslate();
  // A newer server may send a code that this version of the app has no message for.
  return (code) => translate(`errors.codes.${code}`, { defaultValue: translate("errors.unknown") });
}

/** Returns a function that returns the user-facing text for the error of a failed request. */
export function useDescribeError(): (error: unknown) => string {
  const translate = useTranslate();
  const describeErrorCode = useDescribeErrorCode();

  return function describeError(error) {
    if (error instanceof ApiError && error.code === "rate_limited" && error.retryAfterSeconds) {
      const count = Math.ceil((error.retryAfterSeconds * MS_PER_SECOND) / MS_PER_MINUTE);
      return translate("auth.rateLimited", { count });
    }
    if (error instanceof ConnectionError) {
      return translate("errors.connection");
    }
    return error instanceof ApiError ? describeErrorCode(error.code) : translate("errors.unknown");
  };
}
