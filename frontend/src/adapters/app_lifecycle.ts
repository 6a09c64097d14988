import type { Unsubscribe } from '@/adapters/subscription';

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
