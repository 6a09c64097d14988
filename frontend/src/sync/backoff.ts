import { MINUTE_MS } from '@/domain/dates/time_units';

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** Schedules retries with exponential delays. Jitter keeps devices from retrying in step. */
export class Backoff {
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  scheduleRetry(retry: () => void, minDelayMs = 0): void {
    const maxDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** this.failureCount, MAX_DELAY_MS);
    const delayMs = maxDelayMs * (0.5 + Math.random() / 2);
    this.failureCount += 1;
    clearTimeout(this.timer);
    this.timer = setTimeout(retry, Math.max(delayMs, minDelayMs));
  }

  /** Cancels the scheduled retry and returns to the initial delay. */
  reset(): void {
    this.failureCount = 0;
    clearTimeout(this.timer);
  }
}
