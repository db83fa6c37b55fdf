import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { unwrapResponse } from "@/api/client";
import { useDialog } from "@/components/dialogs/use-dialog";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { StackScreen } from "@/components/layout/StackScreen";
import { LinkRow } from "@/components/lists/LinkRow";
import { ListRow } from "@/components/lists/ListRow";
import { useToast } from "@/components/toasts/use-toast";
import { useApiClient } from "@/data/auth/hooks";
import { useCurrentUser } from "@/data/hooks/rows";
import { ConfirmEmailCard } from "@/features/account/ConfirmEmailCard";
import { useShowErrorToast } from "@/features/errors/use-show-error-toast";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

export function AccountScreen(): ReactElement {
  const translate = useTranslate();
  const { email, emailConfirmed } = useCurrentUser();
  return (
    <StackScreen title={translate("account.title")}>
      <ScreenScrollView>
        {!emailConfirmed && (
          <View style={styles.card}>
            <ConfirmEmailCard />
          </View>
        )}
        <LinkRow
          href="/settings/email"
          icon="mail-outline"
          title={translate("account.email.title")}
          subtitle={email}
        />
        <LinkRow
          href="/settings/password"
          icon="lock-closed-outline"
          title={translate("account.password.title")}
        />
        <SignOutOthersRow />
        <LinkRow
          isDestructive
          hasSeparator={false}
          href="/settings/delete-account"
          icon="trash-outline"
          title={translate("account.delete.title")}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}

function SignOutOthersRow(): ReactElement {
  const translate = useTranslate();
  const showErrorToast = useShowErrorToast();
  const dialog = useDialog();
  const { showToast } = useToast();
  const api = useApiClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => unwrapResponse(api.POST("/account/signout-others")),
    onSuccess: () => showToast({ message: translate("account.otherDevices.done") }),
    onError: showErrorToast,
  });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: translate("account.otherDevices.confirmTitle"),
      message: translate("account.otherDevices.confirmMessage"),
      confirmLabel: translate("auth.signOut.action"),
    });
    if (isConfirmed) {
      mutate();
    }
  }

  return (
    <ListRow
      icon="phone-portrait-outline"
      title={translate("account.otherDevices.title")}
      subtitle={translate("account.otherDevices.hint")}
      disabled={isPending}
      onPress={confirmSignOut}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
