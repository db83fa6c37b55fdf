import type { PermissionStatus } from "@/platform/notifications/types";
import type { PushService } from "@/services/push";

/** Records the registrations of `realService`, and fires local notifications on demand. */
export class FakePush {
  /** The result of each call of `register`. */
  readonly registrations: PermissionStatus[] = [];
  readonly service: PushService;
  private firedCount = 0;

  constructor(realService: PushService) {
    this.service = {
      ...realService,
      register: async (): Promise<PermissionStatus> => {
        const permission = await realService.register();
        this.registrations.push(permission);
        return permission;
      },
    };
  }

  /** The notification belongs to no message, so a press on it opens Messages. */
  fireNotification(title = "Test notification", body = ""): Promise<void> {
    this.firedCount += 1;
    const id = `fake-${this.firedCount}`;
    return this.service.showNotification({
      id,
      title,
      body,
      category: "message",
      rowId: id,
      occurrence: "",
    });
  }
}
