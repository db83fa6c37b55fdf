import { type ReactElement, useState } from "react";

import { IconButton } from "@/components/buttons/IconButton";
import { useTranslate } from "@/i18n";
import type { ThemeColor } from "@/theme";

import { type MenuItem, MenuSheet } from "./MenuSheet";

type MenuButtonProps = {
  title: string;
  items: readonly MenuItem[];
  color?: ThemeColor;
  label?: string;
};

/** The "More actions" button, with the menu that it opens. */
export function MenuButton({ title, items, color, label }: MenuButtonProps): ReactElement {
  const translate = useTranslate();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={label ?? translate("common.moreActions")}
        color={color}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title} items={items} />
    </>
  );
}
