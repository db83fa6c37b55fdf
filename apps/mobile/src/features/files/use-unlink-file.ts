import { unlinkFile } from "@/domain/files/links";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTranslate } from "@/i18n";

export function useUnlinkFile(): (link: { fileId: string; taskId: string }) => void {
  const translate = useTranslate();
  const runAction = useRunAction();
  return (link) =>
    void runAction((context) => unlinkFile(context, link), {
      undoMessage: translate("files.unlinked"),
    });
}
