import { ApiError } from "@/api/errors";

export function hasErrorCode(error: unknown, code: ApiError["code"]): boolean {
  return error instanceof ApiError && error.code === code;
}
