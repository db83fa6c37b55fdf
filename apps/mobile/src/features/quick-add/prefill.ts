import type { ReactNode } from "react";

/** Content from outside the app. It neither reads nor overwrites the stored draft. */
export type QuickAddPrefill = {
  /** The first draft, which is parsed as if it were typed. */
  text: string;
  /** The notes of the first task. */
  notes: string;
  /** Shown above the input, in place of the switch between task and event. */
  caption?: string;
  /** Shown before the other chips. */
  chips?: ReactNode;
  onAdded: (taskIds: string[]) => void;
};
