import { useStore } from 'zustand';

import type { ServiceErrorCode } from '@/api/service_error';

import { useServices } from '../services_context';
import { getAppStatus, type AppStatus } from '../session/app_status';
import type { User } from '../session/stored_session';

export function useAppStatus(): AppStatus {
  const { session, replicas } = useServices();
  const sessionStatus = useStore(session.store, (state) => state.status);
  const hasFamily = useStore(replicas.store, (state) => state.activeView !== null);
  return getAppStatus(sessionStatus, hasFamily);
}

export function useStartupErrorCode(): ServiceErrorCode | null {
  return useStore(useServices().session.store, (state) => state.startupErrorCode);
}

export function useUser(): User | null {
  return useStore(useServices().session.store, (state) => state.user);
}

export function useUserId(): string | null {
  return useUser()?.id ?? null;
}

/** The address of the expired or revoked session. */
export function useLastEmail(): string | null {
  return useStore(useServices().session.store, (state) => state.lastEmail);
}
