import type { ReactElement } from "react";

import type { IconName } from "@/components/primitives/Icon";
import { IconCircle } from "@/components/primitives/IconCircle";
import { type FileKind, getFileKind } from "@/domain/files/file-kind";
import type { ThemeColor } from "@/theme";

const KIND_APPEARANCES: Record<FileKind, { icon: IconName; color: ThemeColor }> = {
  image: { icon: "image-outline", color: "violet" },
  video: { icon: "videocam-outline", color: "rose" },
  audio: { icon: "musical-notes-outline", color: "rose" },
  spreadsheet: { icon: "grid-outline", color: "green" },
  presentation: { icon: "easel-outline", color: "amber" },
  archive: { icon: "archive-outline", color: "teal" },
  document: { icon: "document-text-outline", color: "blue" },
  other: { icon: "document-outline", color: "textSecondary" },
};

type FileIconProps = { mimeType: string | undefined; size?: number };

export function FileIcon({ mimeType = "", size }: FileIconProps): ReactElement {
  return <IconCircle {...KIND_APPEARANCES[getFileKind(mimeType)]} size={size} />;
}
