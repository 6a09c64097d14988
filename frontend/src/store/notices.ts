import * as v from 'valibot';

import { createId } from '@/domain/records/record_ids';

import type { DeviceValue, DeviceValues } from './device_values';

const noticeSchema = v.object({
  id: v.string(),
  code: v.picklist([
    'change_discarded',
    'change_rejected',
    'membership_revoked',
    'family_deleted',
    'profile_erased',
    'store_recovered',
  ]),
  familyName: v.nullable(v.string()),
});

export type Notice = v.InferOutput<typeof noticeSchema>;

export const NOTICES: DeviceValue<Notice[]> = {
  name: 'notices',
  schema: v.array(noticeSchema),
  defaultValue: [],
};

/** Events that the user must be told about. They persist, since sync also runs in the background. */
export class Notices {
  constructor(private readonly deviceValues: DeviceValues) {}

  list(): Notice[] {
    return this.deviceValues.get(NOTICES);
  }

  add(code: Notice['code'], familyName: string | null = null): Promise<void> {
    return this.deviceValues.update(NOTICES, (notices) =>
      notices.some((notice) => notice.code === code && notice.familyName === familyName)
        ? notices
        : [...notices, { id: createId(), code, familyName }],
    );
  }

  dismiss(noticeId: string): Promise<void> {
    return this.deviceValues.update(NOTICES, (notices) =>
      notices.filter((notice) => notice.id !== noticeId),
    );
  }
}
