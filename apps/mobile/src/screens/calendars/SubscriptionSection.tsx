import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useDialog } from "@/components/dialogs/use-dialog";
import { NoticeCard } from "@/components/feedback/NoticeCard";
import { ListRow } from "@/components/lists/ListRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { Text } from "@/components/primitives/Text";
import { useToast } from "@/components/toasts/use-toast";
import { useNowMs } from "@/data/hooks/clock";
import { useSubscriptionRequests } from "@/data/hooks/use-subscription-requests";
import type { OutsideCalendar } from "@/domain/tables/rows";
import { useDescribeErrorCode } from "@/features/errors/use-describe-error";
import { useShowErrorToast } from "@/features/errors/use-show-error-toast";
import { useFormatters, useTranslate } from "@/i18n";
import { navigateBack } from "@/platform/navigation";
import { spacing, useTheme } from "@/theme";

type SubscriptionProps = { subscription: OutsideCalendar };

/** The state of a subscription's refreshes, and the actions that need a connection. */
export function SubscriptionSection({ subscription }: SubscriptionProps): ReactElement {
  const translate = useTranslate();
  const showErrorToast = useShowErrorToast();
  const describeErrorCode = useDescribeErrorCode();
  const dialog = useDialog();
  const { colors } = useTheme();
  const { showToast } = useToast();
  const { refreshSubscription, removeSubscription } = useSubscriptionRequests();
  const { id, name, host } = subscription;

  const refresh = useMutation({
    mutationFn: refreshSubscription,
    onError: showErrorToast,
    onSuccess: ({ errorCode }) =>
      showToast({
        message: errorCode ? describeErrorCode(errorCode) : translate("calendars.upToDate"),
      }),
  });
  const removal = useMutation({
    mutationFn: removeSubscription,
    onError: showErrorToast,
    onSuccess: () => showToast({ message: translate("calendars.removed", { name }) }),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: translate("calendars.removeTitle", { name }),
      message: translate("calendars.removeMessage"),
      confirmLabel: translate("calendars.removeConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate(id, { onSuccess: () => navigateBack() });
    }
  }

  const spinner = <ActivityIndicator aria-hidden color={colors.primary} />;
  return (
    <>
      <SectionHeader title={translate("calendars.subscription")} />
      <FailureCard subscription={subscription} />
      <ListRow
        icon="refresh-outline"
        title={translate("calendars.refresh")}
        subtitle={translate("calendars.refreshHint", { host })}
        accessory={refresh.isPending && spinner}
        disabled={refresh.isPending}
        onPress={() => refresh.mutate(id)}
      />
      <ListRow
        isDestructive
        icon="trash-outline"
        title={translate("calendars.remove")}
        accessory={removal.isPending && spinner}
        disabled={removal.isPending}
        onPress={confirmRemoval}
      />
    </>
  );
}

function FailureCard({ subscription }: SubscriptionProps): ReactElement | null {
  const translate = useTranslate();
  const describeErrorCode = useDescribeErrorCode();
  const { formatTimeAgo } = useFormatters();
  const nowMs = useNowMs();
  const { errorCode, lastSuccessAt } = subscription;
  if (!errorCode) {
    return null;
  }
  return (
    <View style={styles.card}>
      <NoticeCard
        icon="warning-outline"
        title={translate("calendars.notUpdating")}
        message={describeErrorCode(errorCode)}
      >
        {lastSuccessAt && (
          <Text variant="label" color="textSecondary">
            {translate("calendars.lastSuccess", {
              time: formatTimeAgo(Date.parse(lastSuccessAt), nowMs),
            })}
          </Text>
        )}
      </NoticeCard>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
