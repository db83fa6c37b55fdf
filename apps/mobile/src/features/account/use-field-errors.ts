import { type ApiError, hasErrorCode } from "@/api/errors";
import { useDescribeError } from "@/features/errors/use-describe-error";

type FieldErrors = {
  passwordError: string | undefined;
  emailError: string | undefined;
  /** A failure that belongs to neither field. */
  formError: Error | null;
};

/** Assigns the `error` of an account request to the field that caused it. */
export function useFieldErrors(error: Error | null): FieldErrors {
  const describeError = useDescribeError();

  function describeMatchingError(code: ApiError["code"]): string | undefined {
    return hasErrorCode(error, code) ? describeError(error) : undefined;
  }

  const passwordError = describeMatchingError("wrong_password");
  const emailError = describeMatchingError("email_taken");
  return { passwordError, emailError, formError: passwordError || emailError ? null : error };
}
