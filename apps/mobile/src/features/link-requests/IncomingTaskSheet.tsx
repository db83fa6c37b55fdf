import { without } from "es-toolkit";
import { type ReactElement, useState } from "react";

import { Chip } from "@/components/buttons/Chip";
import type { SheetVisibilityProps } from "@/components/overlays/Sheet";
import { useToast } from "@/components/toasts/use-toast";
import { buildNotes, getLinkLabel } from "@/domain/incoming-task/incoming-task";
import { useUploadActions } from "@/features/files/use-upload-actions";
import { useOpenTask } from "@/features/navigation/use-open-task";
import { QuickAddSheet } from "@/features/quick-add/QuickAddSheet";
import { useTranslate } from "@/i18n";

import type { IncomingContent } from "./link-request";

/** More files share one chip, so that the sheet still fits above the keyboard. */
const MAX_FILE_CHIP_COUNT = 3;

/** Quick add with content from outside the app, whose link, note and files are removable chips. */
export function IncomingTaskSheet({
  content,
  ...sheetProps
}: SheetVisibilityProps & { content: IncomingContent }): ReactElement {
  const translate = useTranslate();
  const { showToast } = useToast();
  const openTask = useOpenTask();
  const { uploadFile } = useUploadActions();
  const [task, setTask] = useState(content.task);
  const [files, setFiles] = useState(content.files);

  async function finishAdding(taskIds: string[]): Promise<void> {
    const [taskId = ""] = taskIds;
    sheetProps.onClose();
    // It precedes the uploads, whose own toast names a file that exceeds a limit.
    showToast({
      message: translate("links.added", { count: taskIds.length }),
      actions: [{ label: translate("links.open"), onPress: () => openTask(taskId) }],
    });
    for (const file of files) {
      await uploadFile(file, { taskId });
    }
  }

  const fileGroups = files.length > MAX_FILE_CHIP_COUNT ? [files] : files.map((file) => [file]);
  const chips = (
    <>
      {task.link !== "" && (
        <Chip
          icon="link-outline"
          label={getLinkLabel(task.link)}
          onRemove={() => setTask({ ...task, link: "" })}
        />
      )}
      {task.note !== "" && (
        <Chip
          icon="document-text-outline"
          label={task.note.replace(/\s+/g, " ")}
          onRemove={() => setTask({ ...task, note: "" })}
        />
      )}
      {fileGroups.map((group) => (
        <Chip
          key={group[0]?.uri}
          icon="attach"
          label={translate("links.files", { count: group.length, name: group[0]?.name ?? "" })}
          onRemove={() => setFiles(without(files, ...group))}
        />
      ))}
    </>
  );

  return (
    <QuickAddSheet
      {...sheetProps}
      prefill={{
        text: task.title,
        notes: buildNotes(task),
        caption: translate(`links.captions.${content.source}`),
        chips,
        onAdded: finishAdding,
      }}
    />
  );
}
