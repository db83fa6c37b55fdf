import { ApiError, ConnectionError } from "@/api/errors";
import { useTranslate } from "@/i18n";

/** Returns a function that returns the user-facing text for the error of a failed request. */
export function useDescribeError(): (error: unknown) => string {
  const translate = useTranslate();

  return function describeError(error) {
    if (error instanceof ConnectionError) {
      return translate("errors.connection");
    }
    const defaultValue = translate("errors.unknown");
    // A newer server may send a code that this version of the app has no message for.
    return error instanceof ApiError
      ? translate(`errors.codes.${error.code}`, { defaultValue })
      : defaultValue;
  };
}
