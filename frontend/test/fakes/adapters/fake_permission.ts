import type { PermissionStatus } from '@/adapters/permission';

export interface FakePermission {
  status: PermissionStatus;
  /** What the user chooses when the prompt is shown. */
  promptAnswer: 'granted' | 'denied';
  request(): PermissionStatus;
}

export function createFakePermission(): FakePermission {
  const permission: FakePermission = {
    status: 'undetermined',
    promptAnswer: 'granted',
    request() {
      if (permission.status === 'undetermined') {
        permission.status = permission.promptAnswer;
      }
      return permission.status;
    },
  };
  return permission;
}
