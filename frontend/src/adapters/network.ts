import type { Unsubscribe } from './subscription';

/** Reports whether the device has a network connection; the server may still be unreachable. */
export interface Network {
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
