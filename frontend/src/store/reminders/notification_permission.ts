import { createStore } from 'zustand/vanilla';

import type { PermissionStatus } from '@/adapters/permission';
import type { ReminderScheduler } from '@/adapters/reminder_scheduler';

export class NotificationPermission {
  /** Null until the system has been asked for the status. */
  readonly store = createStore<PermissionStatus | null>(() => null);

  constructor(private readonly scheduler: ReminderScheduler) {}

  async refresh(): Promise<PermissionStatus> {
    const status = await this.scheduler.permission();
    this.store.setState(status);
    return status;
  }

  /** Android shows its prompt only once a channel exists. */
  async request(channelName: string): Promise<void> {
    await this.scheduler.configureChannel(channelName);
    this.store.setState(await this.scheduler.requestPermission());
  }
}
