import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { unwrapResponse } from "@/api/client";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/use-toast";
import { useApiClient } from "@/data/auth/hooks";
import { useCurrentUser } from "@/data/store/hooks";
import { useDescribeError } from "@/features/errors/use-describe-error";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

/** Renders nothing once the address is confirmed. */
export function ConfirmEmailCard(): ReactElement | null {
  const translate = useTranslate();
  const describeError = useDescribeError();
  const { showToast } = useToast();
  const api = useApiClient();
  const { email, emailConfirmed } = useCurrentUser();

  const resend = useMutation({
    mutationFn: () => unwrapResponse(api.POST("/auth/resend-confirmation")),
    onSuccess: () => showToast({ message: translate("auth.confirm.resent", { email }) }),
    onError: (error) => showToast({ message: describeError(error) }),
  });

  if (emailConfirmed) return null;
  return (
    <Card style={styles.card}>
      <Icon name="mail-unread-outline" color="warning" />
      <View style={styles.body}>
        <Text weight="semibold">{translate("auth.confirm.title")}</Text>
        <Text variant="label" color="textSecondary">
          {translate("auth.confirm.cardMessage", { email })}
        </Text>
        <Button
          variant="plain"
          size="small"
          label={translate("auth.confirm.resend")}
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", paddingBottom: spacing.xxs },
  body: { flex: 1 },
  button: { alignSelf: "flex-start", marginLeft: -spacing.sm },
});
