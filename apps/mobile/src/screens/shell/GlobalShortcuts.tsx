import { router } from "expo-router";
import { useEffect } from "react";

import { useToast } from "@/components/toasts/use-toast";
import { clearUndoHistory, getLastUndoStep, runUndoStep } from "@/features/actions/undo-history";
import { useOpenQuickAdd } from "@/features/quick-add/QuickAddProvider";
import { useTranslate } from "@/i18n";
import { useShortcut } from "@/platform/browser/use-shortcut";

/** The keyboard shortcuts that work on every signed-in screen. */
export function GlobalShortcuts(): null {
  const translate = useTranslate();
  const { showToast } = useToast();
  // The history must not outlast the account whose changes it reverts.
  useEffect(() => clearUndoHistory, []);

  /** The toast names the step, because its rows may be on another screen. */
  async function undoLastStep(): Promise<void> {
    const step = getLastUndoStep();
    if (!step) {
      showToast({ message: translate("shell.nothingToUndo") });
    } else if (await runUndoStep(step)) {
      showToast({ message: translate("shell.undone", { action: step.message }) });
    }
  }

  useShortcut("undo", () => void undoLastStep());
  useShortcut("quickAdd", useOpenQuickAdd());
  useShortcut("search", () => router.navigate("/search"));
  useShortcut("close", () => {
    if (router.canDismiss()) {
      router.back();
    }
  });
  return null;
}
