import { useDiscardGuard } from "@/components/dialogs/use-discard-guard";
import { useToast } from "@/components/toasts/use-toast";
import { navigateBack } from "@/platform/navigation";

/** Guards a form's input while `isDirty`, and returns the function that leaves it once saved. */
export function useCloseForm(isDirty: boolean): (successMessage: string) => void {
  const { allowLeaving } = useDiscardGuard(isDirty);
  const { showToast } = useToast();

  return function closeForm(successMessage) {
    allowLeaving();
    navigateBack();
    showToast({ message: successMessage });
  };
}
