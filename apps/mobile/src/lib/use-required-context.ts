import { type Context, use } from "react";

/** Returns the value of `context`. Throws if no `providerName` is mounted above the caller. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === null) {
    throw new Error(`${providerName} is not mounted above this component`);
  }
  return value;
}
