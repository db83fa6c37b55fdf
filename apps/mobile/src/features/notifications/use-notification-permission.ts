import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import type { PermissionStatus } from "@/platform/notifications/types";
import { useServices } from "@/services/provider";

type NotificationPermission = {
  /** Undefined while the permission query is pending. */
  permission: PermissionStatus | undefined;
  requestPermission: () => Promise<void>;
};

export function useNotificationPermission(): NotificationPermission {
  const { push } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: push.getPermission,
    // A finite time excludes the result from the persisted cache.
    gcTime: 0,
  });

  useEffect(() => {
    // The user may have changed the permission in the system settings.
    const subscription = AppState.addEventListener("change", () => void refetch());
    return (): void => subscription.remove();
  }, [refetch]);

  async function requestPermission(): Promise<void> {
    await push.register();
    await refetch();
  }

  return { permission, requestPermission };
}
