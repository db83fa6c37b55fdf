import { createContext } from "react";

import type { LabeledAction } from "@/components/buttons/Button";
import { useRequiredContext } from "@/lib/use-required-context";

export const TOAST_DURATION_MS = 6000;

export type ToastOptions = {
  message: string;
  /** At most two. Pressing one hides the toast. */
  actions?: readonly LabeledAction[];
  /** Makes the message itself a button. */
  onPress?: () => void;
};

type ToastControls = {
  /** Replaces the current toast. */
  showToast: (options: ToastOptions) => void;
  removeToast: () => void;
};

export const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext, "OverlayProvider");
}
