import type { ExactAlarms } from "@/platform/notifications/types";

/** Opening the settings flips the permission, as the user would there. */
export class FakeExactAlarms implements ExactAlarms {
  isGranted = true;

  readonly isAllowed = async (): Promise<boolean> => this.isGranted;

  readonly openSettings = async (): Promise<void> => {
    this.isGranted = !this.isGranted;
  };
}
