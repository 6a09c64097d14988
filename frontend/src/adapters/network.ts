import type { Unsubscribe } from './subscription';

/** Whether the device has a network connection; the server may still be unreachable. */
export interface Network {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
