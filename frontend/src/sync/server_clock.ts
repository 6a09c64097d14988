import * as v from 'valibot';

import type { Clock } from '@/adapters/clock';
import type { DeviceValue, DeviceValues } from '@/store/device_values';

const CLOCK_OFFSET_MS: DeviceValue<number> = {
  name: 'clockOffsetMs',
  schema: v.number(),
  defaultValue: 0,
};

/** The device's clock, corrected by its last measured offset from the server's. */
export class ServerClock {
  constructor(
    private readonly clock: Clock,
    private readonly deviceValues: DeviceValues,
  ) {}

  now(): number {
    return this.clock.now() + this.deviceValues.get(CLOCK_OFFSET_MS);
  }

  /**
   * The server read `serverTime` between the device times `sentAt` and now, which bounds the
   * offset. A stored offset within those bounds is kept, so latency causes no write.
   */
  async correct(serverTime: string, sentAt: number): Promise<void> {
    const minOffset = Date.parse(serverTime) - this.clock.now();
    const maxOffset = Date.parse(serverTime) - sentAt;
    const offset = this.deviceValues.get(CLOCK_OFFSET_MS);
    if (offset < minOffset || offset > maxOffset) {
      await this.deviceValues.set(CLOCK_OFFSET_MS, Math.round((minOffset + maxOffset) / 2));
    }
  }
}
