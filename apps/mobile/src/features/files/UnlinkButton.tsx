import type { ReactElement } from "react";

import { IconButton } from "@/components/buttons/IconButton";
import { useRow } from "@/data/hooks/rows";
import { unlinkFile } from "@/domain/files/links";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTranslate } from "@/i18n";
import { sizes } from "@/theme";

type UnlinkButtonProps = { fileId: string; taskId: string };

export function UnlinkButton({ fileId, taskId }: UnlinkButtonProps): ReactElement {
  const translate = useTranslate();
  const runAction = useRunAction();
  const name = useRow("files", fileId)?.name ?? "";
  const title = useRow("tasks", taskId)?.title ?? "";
  return (
    <IconButton
      icon="close"
      size={sizes.iconMedium}
      color="textSecondary"
      label={translate("files.unlink", { name, title })}
      onPress={() =>
        runAction((context) => unlinkFile(context, { fileId, taskId }), {
          undoMessage: translate("files.unlinked"),
        })
      }
    />
  );
}
