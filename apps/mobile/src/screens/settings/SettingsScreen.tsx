import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { StackScreen } from "@/components/layout/StackScreen";
import { LinkRow } from "@/components/lists/LinkRow";
import { ListRow } from "@/components/lists/ListRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useCurrentUser } from "@/data/hooks/rows";
import { MAX_DISPLAY_NAME_LENGTH } from "@/domain/tables/field-limits";
import { PrivacyPolicyLink } from "@/features/account/PrivacyPolicyLink";
import { SignOutRow } from "@/features/account/SignOutRow";
import { RejectionNotice } from "@/features/errors/RejectionNotice";
import { usePrompt } from "@/features/forms/use-prompt";
import { useUpdateUser } from "@/features/settings/use-update-user";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { DisplaySection } from "./DisplaySection";
import { NotificationSection } from "./NotificationSection";
import { TimeSection } from "./TimeSection";

export function SettingsScreen(): ReactElement {
  const translate = useTranslate();
  const user = useCurrentUser();
  return (
    <StackScreen title={translate("more.rows.settings")}>
      <RejectionNotice table="users" rowId={user.id} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <NameRow />
        <LinkRow
          href="/settings/account"
          icon="key-outline"
          title={translate("account.title")}
          subtitle={user.email}
        />
        <LinkRow
          href="/settings/calendars"
          icon="calendar-number-outline"
          title={translate("calendars.title")}
          subtitle={translate("calendars.providerNames")}
        />
        <DisplaySection />
        <TimeSection />
        <NotificationSection />
        <SectionHeader title={translate("settings.sections.data")} />
        <LinkRow href="/import" icon="enter-outline" title={translate("transfer.importAction")} />
        <LinkRow href="/export" icon="share-outline" title={translate("settings.export")} />
        <LinkRow href="/sync-status" icon="sync-outline" title={translate("sync.title")} />
        <SignOutRow />
        <PrivacyPolicyLink />
      </ScreenScrollView>
    </StackScreen>
  );
}

function NameRow(): ReactElement {
  const translate = useTranslate();
  const promptForText = usePrompt();
  const updateUser = useUpdateUser();
  const user = useCurrentUser();

  async function editName(): Promise<void> {
    const displayName = await promptForText("displayName", {
      title: translate("settings.nameTitle"),
      label: translate("auth.name"),
      placeholder: translate("auth.namePlaceholder"),
      initialValue: user.displayName,
      maxLength: MAX_DISPLAY_NAME_LENGTH,
      confirmLabel: translate("common.save"),
    });
    if (displayName !== null) {
      await updateUser({ displayName });
    }
  }

  return (
    <ListRow
      hasChevron
      icon="person-outline"
      title={translate("auth.name")}
      value={user.displayName}
      onPress={editName}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xl } });
