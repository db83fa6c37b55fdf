import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { MenuSheet } from "@/components/overlays/MenuSheet";
import { Avatar } from "@/components/primitives/Avatar";
import { Text } from "@/components/primitives/Text";
import type { ContactDetailKind } from "@/domain/contacts/contact-links";
import type { Contact } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";
import { useIsNarrowWindow } from "@/theme/window-size";

import { DETAIL_ICONS, DETAIL_KINDS } from "./detail-kinds";
import { useOpenContactDetail } from "./use-open-contact-detail";

type ContactHeaderProps = { contact: Contact; onAddTask: () => void };

const AVATAR_SIZE = 76;

export function ContactHeader({ contact, onAddTask }: ContactHeaderProps): ReactElement {
  const translate = useTranslate();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Avatar name={contact.name} size={AVATAR_SIZE} />
        <Text selectable role="heading" variant="title" align="center" style={styles.name}>
          {contact.name}
        </Text>
        {contact.organization ? (
          <Text variant="label" color="textSecondary" align="center">
            {contact.organization}
          </Text>
        ) : null}
      </View>
      <View style={styles.buttons}>
        {DETAIL_KINDS.map((kind) => (
          <DetailButton key={kind} kind={kind} values={contact[kind]} />
        ))}
        <Button
          variant="tinted"
          size="small"
          icon={isNarrowWindow ? undefined : "add"}
          label={translate("contacts.task")}
          onPress={onAddTask}
          style={styles.button}
        />
      </View>
    </View>
  );
}

/** Opens the only element of `values`, or prompts for one if there are several. */
function DetailButton({
  kind,
  values,
}: {
  kind: ContactDetailKind;
  values: string[];
}): ReactElement {
  const translate = useTranslate();
  const isNarrowWindow = useIsNarrowWindow();
  const openContactDetail = useOpenContactDetail();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = translate(`contacts.${kind}.action`);
  const icon = DETAIL_ICONS[kind];
  const items = values.map((value) => ({
    icon,
    label: value,
    onPress: () => openContactDetail(kind, value),
  }));
  return (
    <>
      <Button
        variant="tinted"
        size="small"
        icon={isNarrowWindow ? undefined : icon}
        label={label}
        disabled={items.length === 0}
        onPress={items.length > 1 ? () => setIsMenuOpen(true) : items[0]?.onPress}
        style={styles.button}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={label}
        items={items}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
  },
  identity: { alignItems: "center", gap: spacing.xxs },
  name: { alignSelf: "stretch", marginTop: spacing.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: {
    flexGrow: 1,
    minWidth: "28%",
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.xs,
  },
});
