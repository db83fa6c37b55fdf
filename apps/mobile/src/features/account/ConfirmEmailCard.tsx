import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { unwrapResponse } from "@/api/client";
import { Button } from "@/components/buttons/Button";
import { NoticeCard } from "@/components/feedback/NoticeCard";
import { useToast } from "@/components/toasts/use-toast";
import { useApiClient } from "@/data/auth/hooks";
import { useCurrentUser } from "@/data/hooks/rows";
import { useShowErrorToast } from "@/features/errors/use-show-error-toast";
import { type MessageKey, useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { isTrialAvailable } from "./trial";

type ConfirmEmailCardProps = {
  /** The message that explains what confirmation enables. It receives the parameter `email`. */
  messageKey?: MessageKey;
};

/** Renders nothing once the address is confirmed. */
export function ConfirmEmailCard({ messageKey }: ConfirmEmailCardProps): ReactElement | null {
  const translate = useTranslate();
  const showErrorToast = useShowErrorToast();
  const { showToast } = useToast();
  const api = useApiClient();
  const user = useCurrentUser();
  const { email, emailConfirmed } = user;
  const defaultKey = isTrialAvailable(user)
    ? "auth.confirm.cardTrialMessage"
    : "auth.confirm.cardMessage";

  const resend = useMutation({
    mutationFn: () => unwrapResponse(api.POST("/auth/resend-confirmation")),
    onSuccess: () => showToast({ message: translate("auth.confirm.resent", { email }) }),
    onError: showErrorToast,
  });

  if (emailConfirmed) {
    return null;
  }
  return (
    <NoticeCard
      icon="mail-unread-outline"
      title={translate("auth.confirm.title")}
      message={translate(messageKey ?? defaultKey, { email })}
    >
      <Button
        variant="plain"
        size="small"
        label={translate("auth.confirm.resend")}
        isLoading={resend.isPending}
        onPress={() => resend.mutate()}
        style={styles.button}
      />
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: -spacing.md, alignSelf: "flex-start", marginLeft: -spacing.sm },
});
