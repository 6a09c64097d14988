import type { ServiceAdapters } from '@/adapters/adapters';
import { ApiClient } from '@/api/api_client';
import { FamilySync } from '@/sync/family_sync';
import { ServerClock } from '@/sync/server_clock';
import { SyncEngine } from '@/sync/sync_engine';

import { Attachments } from './attachments';
import { DatasetUpdates } from './dataset/dataset_updates';
import { DeviceValues } from './device_values';
import { Families } from './families';
import { Lifecycle } from './lifecycle';
import { Members } from './members';
import { Notices } from './notices';
import { UserStorage } from './persistence/user_storage';
import { DevicePreferences } from './preferences';
import { Records } from './records';
import { NotificationPermission } from './reminders/notification_permission';
import { Replicas } from './replica/replicas';
import { Retention } from './retention';
import { Schedules } from './schedules';
import { Auth } from './session/auth';
import { Session } from './session/session';
import { Today } from './today';

export interface Services {
  api: ApiClient;
  attachments: Attachments;
  auth: Auth;
  dataset: DatasetUpdates;
  deviceValues: DeviceValues;
  families: Families;
  members: Members;
  notices: Notices;
  notificationPermission: NotificationPermission;
  preferences: DevicePreferences;
  records: Records;
  replicas: Replicas;
  schedules: Schedules;
  serverClock: ServerClock;
  session: Session;
  sync: SyncEngine;
  today: Today;
  /** Loads the store and starts sync. Never rejects; call it again after a start-up error. */
  start(): Promise<void>;
  /** Releases the timers, the subscriptions and the socket. */
  stop(): void;
}

/** The services that hold the device's stored state and need no server. */
function createStoredState(adapters: ServiceAdapters) {
  const storage = new UserStorage(adapters);
  const deviceValues = new DeviceValues(storage);
  const notices = new Notices(deviceValues);
  const replicas = new Replicas(storage, deviceValues);
  return {
    attachments: new Attachments(adapters, storage, deviceValues),
    deviceValues,
    notices,
    preferences: new DevicePreferences(adapters.storage, storage),
    replicas,
    serverClock: new ServerClock(adapters.clock, deviceValues),
    session: new Session({ adapters, storage, deviceValues, replicas, notices }),
  };
}

/** Wires the services of one device. Two instances must not share a storage. */
export function createServices(adapters: ServiceAdapters): Services {
  const { clock } = adapters;
  const storedState = createStoredState(adapters);
  const { replicas, session } = storedState;
  const requestSync = (familyId: string): void => sync.requestSync(familyId);

  const api = new ApiClient(adapters, session);
  const families = new Families({ ...storedState, api, requestSync });
  const auth = new Auth({ ...storedState, api, families });
  const familySync = new FamilySync({ ...storedState, api, clock, families });
  const retention = new Retention({ ...storedState, clock });
  const sync: SyncEngine = new SyncEngine({ ...storedState, auth, familySync, retention });

  const dataset = new DatasetUpdates(adapters, api);
  const getCatalogue = () => dataset.store.getState().dataset.getCatalogue();
  const today = new Today(adapters);
  const lifecycle = new Lifecycle(adapters, {
    ...storedState,
    auth,
    dataset,
    retention,
    sync,
    today,
  });

  return {
    ...storedState,
    api,
    auth,
    dataset,
    families,
    members: new Members(api, replicas, session),
    notificationPermission: new NotificationPermission(adapters.reminderScheduler),
    records: new Records({ ...storedState, getCatalogue, requestSync }),
    schedules: new Schedules(replicas, dataset, today),
    sync,
    today,
    start: () => lifecycle.start(),
    stop: () => lifecycle.stop(),
  };
}
