export interface FaultInjector {
  /** Makes the next `count` operations reject, after `successCount` more have succeeded. */
  failNext(count?: number, successCount?: number): void;
  throwIfScheduled(): void;
}

export function createFaultInjector(operationName: string): FaultInjector {
  let remainingSuccessCount = 0;
  let remainingFailureCount = 0;
  return {
    failNext(count = 1, successCount = 0) {
      remainingFailureCount = count;
      remainingSuccessCount = successCount;
    },
    throwIfScheduled() {
      if (remainingSuccessCount > 0) {
        remainingSuccessCount -= 1;
      } else if (remainingFailureCount > 0) {
        remainingFailureCount -= 1;
        throw new Error(`Injected failure: ${operationName}`);
      }
    },
  };
}
