import { type Fields, updateRow } from "@/domain/changes/changes";
import { useRunAction } from "@/features/actions/use-run-action";

/** Returns a function that changes the user's settings. It resolves to whether they were saved. */
export function useUpdateUser(): (fields: Fields<"users">) => Promise<boolean> {
  const runAction = useRunAction();
  return async (fields) =>
    (await runAction(({ user }) => [updateRow("users", user.id, fields)])) !== null;
}
