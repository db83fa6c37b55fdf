import type { ReactNode } from "react";
import { Keyboard } from "react-native";

import { useCurrentUser } from "@/data/hooks/rows";
import { getNotes, type NotesRow, type NotesTableName } from "@/domain/changes/notes";
import {
  type NotesConflict,
  type NotesResolution,
  resolveConflict,
  undoResolution,
} from "@/domain/changes/notes-conflicts";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTranslate } from "@/i18n";

import { NotesConflictCard } from "./NotesConflictCard";

type NotesConflictsProps = {
  table: NotesTableName;
  row: NotesRow;
  /** The text of a form's input, which may be unsaved. It defaults to the row's notes. */
  currentText?: string;
  /** Called before a resolution that replaces `currentText`. */
  onReplaceText?: () => void;
};

/** Shows the owner of `row` each text that lost a concurrent edit of its notes. */
export function NotesConflicts({ table, row, ...props }: NotesConflictsProps): ReactNode {
  const translate = useTranslate();
  const runAction = useRunAction();
  const userId = useCurrentUser().id;
  const currentText = props.currentText ?? getNotes(row);

  function applyResolution(conflict: NotesConflict, resolution: NotesResolution): void {
    // A focused input ignores changes to its row.
    Keyboard.dismiss();
    if (resolution !== "dismiss") {
      props.onReplaceText?.();
    }
    void runAction(() => resolveConflict(conflict, resolution), {
      undoMessage: translate(`notesConflicts.results.${resolution}`),
      undoAction: () => undoResolution(conflict, resolution),
    });
  }

  if (row.ownerId !== userId) {
    return null;
  }
  return row.conflictingNotes.map((otherText) => {
    const conflict = { table, rowId: row.id, currentText, otherText };
    return (
      <NotesConflictCard
        key={otherText}
        conflict={conflict}
        onResolve={(resolution) => applyResolution(conflict, resolution)}
      />
    );
  });
}
