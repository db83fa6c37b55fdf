import type { ReactElement } from "react";

import { IconButton } from "@/components/buttons/IconButton";
import { useRow } from "@/data/hooks/rows";
import { useTranslate } from "@/i18n";
import { sizes } from "@/theme";

import { useUnlinkFile } from "./use-unlink-file";

type UnlinkButtonProps = { fileId: string; taskId: string };

export function UnlinkButton({ fileId, taskId }: UnlinkButtonProps): ReactElement {
  const translate = useTranslate();
  const unlinkFile = useUnlinkFile();
  const name = useRow("files", fileId)?.name ?? "";
  const title = useRow("tasks", taskId)?.title ?? "";
  return (
    <IconButton
      icon="close"
      size={sizes.iconMedium}
      color="textSecondary"
      label={translate("files.unlink", { name, title })}
      onPress={() => unlinkFile({ fileId, taskId })}
    />
  );
}
