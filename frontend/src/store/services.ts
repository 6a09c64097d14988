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

/** Wires the services of one device. Two instances must not share a storage. */
export function createServices(adapters: ServiceAdapters): Services {
  const { clock } = adapters;
  const requestSync = (familyId: string): void => sync.requestSync(familyId);

  const storage = new UserStorage(adapters);
  const preferences = new DevicePreferences(adapters.storage, storage);
  const deviceValues = new DeviceValues(storage);
  const notices = new Notices(deviceValues);
  const attachments = new Attachments(adapters, storage, deviceValues);
  const replicas = new Replicas(storage, deviceValues);
  const serverClock = new ServerClock(clock, deviceValues);
  const getCatalogue = () => dataset.store.getState().dataset.getCatalogue();
  const records = new Records({ replicas, serverClock, getCatalogue, requestSync });
  const session = new Session({ adapters, storage, deviceValues, replicas, notices });

  const api = new ApiClient(adapters, session);
  const families = new Families({ api, replicas, deviceValues, attachments, notices, requestSync });
  const members = new Members(api, replicas, session);
  const auth = new Auth({ api, session, replicas, families, attachments });
  const familySync = new FamilySync({ api, clock, serverClock, replicas, families, notices });
  const sync: SyncEngine = new SyncEngine({ session, auth, replicas, familySync });

  const dataset = new DatasetUpdates(adapters, api);
  const today = new Today(adapters);
  const schedules = new Schedules(replicas, dataset, today);
  const lifecycle = new Lifecycle(adapters, { auth, dataset, preferences, session, sync, today });

  return {
    api,
    attachments,
    auth,
    dataset,
    deviceValues,
    families,
    members,
    notices,
    notificationPermission: new NotificationPermission(adapters.reminderScheduler),
    preferences,
    records,
    replicas,
    schedules,
    serverClock,
    session,
    sync,
    today,
    start: () => lifecycle.start(),
    stop: () => lifecycle.stop(),
  };
}
