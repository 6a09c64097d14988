import type { SessionState } from './session';

export type AppStatus =
  | 'loading'
  | 'startup_error'
  | 'signed_out'
  | 'session_expired'
  | 'session_revoked'
  | 'needs_family'
  | 'ready';

export function getAppStatus(sessionStatus: SessionState['status'], hasFamily: boolean): AppStatus {
  switch (sessionStatus) {
    case 'active':
      return hasFamily ? 'ready' : 'needs_family';
    case 'expired':
      return hasFamily ? 'session_expired' : 'signed_out';
    case 'revoked':
      return 'session_revoked';
    default:
      return sessionStatus;
  }
}
