import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { getErrorCode, type ServiceErrorCode } from '@/api/service_error';
import { useMembers } from '@/store/hooks/family_hooks';
import { useSyncStatus } from '@/store/hooks/sync_hooks';
import type { Invite, InviteRole } from '@/store/members';
import { useServices } from '@/store/services_context';

import { useCurrentTime } from '../../hooks/use_current_time';

interface PendingInvites {
  invites: readonly Invite[];
  /** The server's time, in epoch milliseconds. */
  now: number;
  loadErrorCode: ServiceErrorCode | null;
  /** Never rejects: `loadErrorCode` holds a failure. */
  loadInvites: () => Promise<void>;
  createInvite: (role: InviteRole) => Promise<Invite>;
  cancelInvite: (invite: Invite) => Promise<void>;
}

/** The active family's pending invites, which only its owner may read. */
export function useInvites(): PendingInvites {
  const services = useServices();
  const now = useCurrentTime(services.serverClock);
  const [invites, setInvites] = useState<readonly Invite[]>([]);
  const [loadErrorCode, setLoadErrorCode] = useState<ServiceErrorCode | null>(null);
  // A list that was requested before the latest request or edit is stale.
  const latestVersion = useRef(0);

  const loadInvites = useCallback(async () => {
    const version = ++latestVersion.current;
    try {
      const loadedInvites = await services.members.listInvites();
      if (version === latestVersion.current) setInvites(loadedInvites);
      setLoadErrorCode(null);
    } catch (error) {
      setLoadErrorCode(getErrorCode(error));
    }
  }, [services]);

  function editInvites(getInvites: (current: readonly Invite[]) => readonly Invite[]): void {
    setInvites(getInvites);
    void loadInvites();
  }

  // Reloads on focus and after each sync, such as the one that reports a used invite.
  const memberCount = useMembers().length;
  const { state, lastSyncedAt } = useSyncStatus();
  const isOffline = state === 'offline';
  useFocusEffect(
    useCallback(() => {
      if (memberCount > 0 && lastSyncedAt !== null && !isOffline) void loadInvites();
    }, [memberCount, lastSyncedAt, isOffline, loadInvites]),
  );

  return {
    invites: invites.filter(({ expiresAt }) => Date.parse(expiresAt) > now),
    now,
    loadErrorCode: isOffline ? null : loadErrorCode,
    loadInvites,
    createInvite: async (role) => {
      const invite = await services.members.createInvite(role);
      editInvites((current) => [...current.filter(({ id }) => id !== invite.id), invite]);
      return invite;
    },
    cancelInvite: async (invite) => {
      await services.members.cancelInvite(invite);
      editInvites((current) => current.filter(({ id }) => id !== invite.id));
    },
  };
}
