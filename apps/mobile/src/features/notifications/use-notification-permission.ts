import type { PermissionStatus } from "@/platform/notifications/types";
import { useServices } from "@/services/provider";

import { useSystemSetting } from "./use-system-setting";

type NotificationPermission = {
  /** Undefined while the permission query is pending. */
  permission: PermissionStatus | undefined;
  requestPermission: () => Promise<void>;
};

export function useNotificationPermission(): NotificationPermission {
  const { push } = useServices();
  const { data: permission, refetch } = useSystemSetting(
    "notificationPermission",
    push.getPermission,
  );

  async function requestPermission(): Promise<void> {
    await push.register();
    await refetch();
  }

  return { permission, requestPermission };
}
