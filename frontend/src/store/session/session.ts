import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { ServiceAdapters } from '@/adapters/adapters';
import type { ApiSession } from '@/api/api_client';
import type { ServiceErrorCode } from '@/api/service_error';

import type { DeviceValues } from '../device_values';
import type { Notices } from '../notices';
import type { UserStorage } from '../persistence/user_storage';
import type { Replicas } from '../replica/replicas';
import {
  readStoredSession,
  writeStoredSession,
  type StoredSession,
  type User,
} from './stored_session';

export interface SessionState {
  status: 'loading' | 'startup_error' | 'signed_out' | 'active' | 'expired' | 'revoked';
  /** Set while the status is `active` or `expired`. */
  user: User | null;
  /** The address of an expired or revoked session. */
  lastEmail: string | null;
  startupErrorCode: ServiceErrorCode | null;
}

interface SessionDependencies {
  adapters: Pick<ServiceAdapters, 'clock' | 'exportCache' | 'reminderScheduler' | 'secureStore'>;
  storage: UserStorage;
  deviceValues: DeviceValues;
  replicas: Replicas;
  notices: Notices;
}

const EMPTY_STATE = { user: null, lastEmail: null, startupErrorCode: null };

function buildState(session: StoredSession | null): SessionState {
  if (session === null || session.state === 'erasing') {
    return { ...EMPTY_STATE, status: 'signed_out' };
  }
  return {
    ...EMPTY_STATE,
    status: session.state,
    user: session.state === 'revoked' ? null : session.user,
    lastEmail: session.state === 'active' ? null : session.user.email,
  };
}

/** Holds the token, and loads, hides or erases the user's data as the session changes. */
export class Session implements ApiSession {
  readonly store = createStore<SessionState>(() => ({ ...EMPTY_STATE, status: 'loading' }));

  private session: StoredSession | null = null;
  private generation = 0;

  constructor(private readonly dependencies: SessionDependencies) {}

  getToken(): string | null {
    return this.session?.state === 'active' ? this.session.token : null;
  }

  getGeneration(): number {
    return this.generation;
  }

  getTokenAgeMs(): number {
    const now = this.dependencies.adapters.clock.now();
    return now - (this.session?.tokenReceivedAt ?? now);
  }

  /** Loads the stored session and its data. The caller then calls `publishStatus`. */
  async restore(): Promise<void> {
    const { adapters, storage } = this.dependencies;
    this.session = await storage.enqueue(() => readStoredSession(adapters.secureStore));
    if (this.session?.state === 'erasing') {
      await this.erase();
    } else if (this.session && this.session.state !== 'revoked') {
      await this.loadUserData(this.session.user.id);
    }
  }

  /** Starts a session and loads its data. The caller then calls `publishStatus`. */
  async begin(user: User, token: string): Promise<void> {
    const { adapters, storage } = this.dependencies;
    if (this.session?.state === 'erasing') {
      await this.erase();
    } else if (this.session && this.session.user.id !== user.id) {
      this.store.setState(buildState(null));
      await storage.enqueue(() => this.hideUserData());
    }
    this.generation += 1;
    const tokenReceivedAt = adapters.clock.now();
    await storage.enqueue(() => this.persist({ state: 'active', user, token, tokenReceivedAt }));
    await this.loadUserData(user.id);
  }

  publishLoading(): void {
    this.store.setState({ ...EMPTY_STATE, status: 'loading' });
  }

  publishStatus(): void {
    this.store.setState(buildState(this.session));
  }

  publishStartupError(startupErrorCode: ServiceErrorCode): void {
    this.store.setState({ ...EMPTY_STATE, status: 'startup_error', startupErrorCode });
  }

  async updateUser({ id, email, displayName }: User): Promise<void> {
    const user = { id, email, displayName };
    if (!shallow(user, this.session?.user)) {
      await this.updateActiveSession({ user });
      this.store.setState((state) => ({ user: state.user && user }));
    }
  }

  updateToken(token: string): Promise<void> {
    const tokenReceivedAt = this.dependencies.adapters.clock.now();
    return this.updateActiveSession({ token, tokenReceivedAt });
  }

  /** Keeps the data and the queue. A revoked session also hides them until the user signs in. */
  end(state: 'expired' | 'revoked'): Promise<void> {
    return this.dependencies.storage.enqueue(async () => {
      if (this.session?.state !== 'active') {
        return;
      }
      await this.persist({ ...this.session, state, token: '' });
      this.publishStatus();
      if (state === 'revoked') {
        await this.hideUserData();
      }
    });
  }

  /** Erases the session and everything that the device holds about its user. */
  erase(): Promise<void> {
    const { storage } = this.dependencies;
    return storage.enqueue(async () => {
      if (this.session === null) {
        return;
      }
      const userId = this.session.user.id;
      await this.persist({ ...this.session, state: 'erasing', token: '' });
      this.generation += 1;
      this.publishStatus();
      await this.hideUserData();
      await storage.erase(userId);
      await this.persist(null);
    });
  }

  private updateActiveSession(changes: Partial<StoredSession>): Promise<void> {
    return this.dependencies.storage.enqueue(async () => {
      if (this.session?.state === 'active') {
        await this.persist({ ...this.session, ...changes });
      }
    });
  }

  private async persist(session: StoredSession | null): Promise<void> {
    await writeStoredSession(this.dependencies.adapters.secureStore, session);
    this.session = session;
  }

  private async loadUserData(userId: string): Promise<void> {
    const { storage, deviceValues, replicas, notices } = this.dependencies;
    const { hasLostValues } = await storage.enqueue(async () => {
      await storage.open(userId);
      await deviceValues.load();
      return replicas.load();
    });
    if (hasLostValues) {
      await notices.add('store_recovered');
    }
  }

  private async hideUserData(): Promise<void> {
    const { adapters, storage, deviceValues, replicas } = this.dependencies;
    storage.close();
    replicas.unload();
    deviceValues.unload();
    // A failure of either must not prevent the other, or the erasure that follows.
    await Promise.allSettled([
      adapters.reminderScheduler.cancelAll(),
      adapters.exportCache.clear(),
    ]);
  }
}
