import { ApiError } from "@/api/client";

export function hasErrorCode(error: unknown, code: ApiError["code"]): boolean {
  return error instanceof ApiError && error.code === code;
}
