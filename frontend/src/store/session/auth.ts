import type { ApiClient } from '@/api/api_client';
import { getErrorCode } from '@/api/service_error';
import { DAY_MS } from '@/domain/dates/time_units';

import type { Attachments } from '../attachments';
import type { Families } from '../families';
import type { Replicas } from '../replica/replicas';
import type { Session } from './session';

interface SignOutWarning {
  pendingChangeCount: number;
  photoCount: number;
}

interface AuthDependencies {
  api: ApiClient;
  session: Session;
  replicas: Replicas;
  families: Families;
  attachments: Attachments;
}

const TOKEN_RENEWAL_INTERVAL_MS = DAY_MS;

export class Auth {
  constructor(private readonly dependencies: AuthDependencies) {}

  async restoreSession(): Promise<void> {
    await this.dependencies.session.restore();
    await this.enterApp();
  }

  async requestCode(email: string, language?: string): Promise<void> {
    const body = { email, language };
    await this.dependencies.api.send((client) => client.POST('/auth/code', { body }));
  }

  async verifyCode(email: string, code: string): Promise<void> {
    const { api, session } = this.dependencies;
    const body = { email, code };
    const { user, token } = await api.send((client) => client.POST('/auth/verify', { body }));
    const { id, displayName } = user;
    try {
      await session.begin({ id, email: user.email, displayName }, token);
    } catch (error) {
      // The code is used up, so recovery is a new start rather than a new attempt.
      session.publishStartupError(getErrorCode(error));
      throw error;
    }
    await this.enterApp();
  }

  /** Updates the user and the list of families, and renews the token once a day. */
  async refreshAccount(): Promise<void> {
    const { api, session, families } = this.dependencies;
    const { user, memberships } = await api.send((client) => client.GET('/me'));
    await session.updateUser(user);
    await families.addMemberships(memberships);
    if (Math.abs(session.getTokenAgeMs()) > TOKEN_RENEWAL_INTERVAL_MS) {
      const { token } = await api.send((client) => client.POST('/auth/renew'));
      await session.updateToken(token);
    }
  }

  async updateAccount(body: { displayName?: string; language?: string }): Promise<void> {
    const { api, session } = this.dependencies;
    await session.updateUser(await api.send((client) => client.PATCH('/me', { body })));
  }

  /** Counts what a sign-out would erase that exists only on this device. */
  getSignOutWarning(): SignOutWarning {
    const { replicas, attachments } = this.dependencies;
    const pendingChangeCount = replicas
      .getViews()
      .reduce((count, view) => count + view.pendingCount + view.rejectedChanges.length, 0);
    return { pendingChangeCount, photoCount: attachments.list().length };
  }

  /** Does not wait for the server: the device discards the token even if the request fails. */
  async signOut(): Promise<void> {
    const { api, session } = this.dependencies;
    if (session.getToken() !== null) {
      api.send((client) => client.POST('/auth/sign-out')).catch(() => undefined);
    }
    await session.erase();
  }

  async signOutOtherDevices(): Promise<void> {
    await this.dependencies.api.send((client) => client.POST('/auth/sign-out-others'));
  }

  async deleteAccount(): Promise<void> {
    const { api, session } = this.dependencies;
    await api.send((client) => client.DELETE('/me'));
    await session.erase();
  }

  /** Without a stored family, only the server can tell whether the user needs to create one. */
  private async enterApp(): Promise<void> {
    const { session, replicas } = this.dependencies;
    try {
      if (session.getToken() !== null && replicas.getViews().length === 0) {
        await this.refreshAccount();
      }
    } catch (error) {
      if (session.getToken() !== null) {
        session.publishStartupError(getErrorCode(error));
        return;
      }
    }
    session.publishStatus();
  }
}
