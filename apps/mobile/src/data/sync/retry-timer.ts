import { MS_PER_MINUTE, MS_PER_SECOND } from "@/lib/time";

const INITIAL_RETRY_DELAYS_MS = [5 * MS_PER_SECOND, 30 * MS_PER_SECOND, 2 * MS_PER_MINUTE];
const FINAL_RETRY_DELAY_MS = 10 * MS_PER_MINUTE;

/** Calls `onRetry` after a delay that grows with each consecutive failure. */
export class RetryTimer {
  private retryCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onRetry: () => void) {}

  /** A failure while a retry is pending does not lengthen the delay. */
  scheduleRetry(): void {
    if (this.timer !== undefined) {
      return;
    }
    const delayMs = INITIAL_RETRY_DELAYS_MS[this.retryCount] ?? FINAL_RETRY_DELAY_MS;
    this.retryCount += 1;
    this.timer = setTimeout(() => {
      this.timer = undefined;
      this.onRetry();
    }, delayMs);
  }

  cancelRetry(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.retryCount = 0;
  }
}
