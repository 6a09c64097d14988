import type { Http } from '@/adapters/http';
import { getErrorCode } from '@/api/service_error';
import type { RecordsByType } from '@/store/records';
import type { TypedRecord } from '@/store/replica/replica_schemas';
import { createFakeClock } from '@test/fakes/adapters/fake_environment';
import { createFakeServiceAdapters } from '@test/fakes/adapters/fake_service_adapters';
import type { Database } from '@test/fakes/server/database';
import { InMemoryServer } from '@test/fakes/server/in_memory_server';
import { getUserId, getView } from '@test/support/device_state';
import {
  addMemberDevice,
  createSignedInDevice,
  syncDevices,
  type TestDevice,
} from '@test/support/test_device';

import { createDrafts, EDITS, type Edit } from './edits';
import { ReferenceModel } from './reference_model';

export const EVENTS = ['sync', 'toggleNetwork', 'toggleRole', 'backUp', 'restoreBackup'] as const;
export const FAULTS = [
  'dropResponse',
  'repeatRequest',
  'replayOldRequest',
  'editInFlight',
  'crash',
] as const;

export interface Step {
  deviceIndex: number;
  action: Edit | (typeof EVENTS)[number];
  fault: (typeof FAULTS)[number] | null;
  /** Selects the record, the replayed request, or the write at which the device crashes. */
  choice: number;
}

const START_TIME = '2027-01-11T12:00:00Z';
const STEP_DURATION_MS = 1000;
const MAX_WRITES_BEFORE_CRASH = 5;
const EXPECTED_SAVE_ERRORS = ['read_only', 'storage_failed'];

/** Three devices of one family, with their own clocks, on an unreliable network. */
export class Simulation {
  readonly model = new ReferenceModel();
  readonly devices: TestDevice[] = [];

  private readonly clock = createFakeClock(START_TIME);
  private readonly server = new InMemoryServer({
    clock: this.clock,
    pageSize: 3,
    hasLiveUpdates: false,
  });
  private readonly sentRequests: Request[] = [];
  private backup: Database | null = null;
  private faultyStep: Step | null = null;

  async setUp(clockSkewsMs: readonly number[]): Promise<void> {
    for (const [index, skewMs] of clockSkewsMs.entries()) {
      const adapters = createFakeServiceAdapters({ now: START_TIME });
      adapters.clock.advanceBy(skewMs);
      const [owner] = this.devices;
      const device = owner
        ? await addMemberDevice(owner, { adapters, email: `member${index}@example.com` })
        : await createSignedInDevice({ adapters, server: this.server });
      adapters.http = this.injectNetworkFaults(adapters.http, index);
      this.devices.push(device);
    }
    await this.saveEdit(0, 'addProfile', 0);
    await syncDevices(...this.devices);
    this.backup = this.server.createBackup();
  }

  async runStep(step: Step): Promise<void> {
    const device = this.devices[step.deviceIndex]!;
    const { writeFaults } = device.adapters.storage;
    this.faultyStep = step;
    if (step.fault === 'crash') {
      writeFaults.failNext(Infinity, step.choice % MAX_WRITES_BEFORE_CRASH);
    }
    await this.runAction(device, step);
    await device.services.sync.waitUntilIdle();
    this.faultyStep = null;
    if (step.fault === 'crash') {
      writeFaults.failNext(0);
      await device.restart();
    }
    if (getView(device).pendingCount === 0) {
      this.model.confirmWrites(step.deviceIndex);
    }
  }

  /** Ends all faults and returns the records of each device, and of one that signs in afterwards. */
  async converge(): Promise<RecordsByType[]> {
    const [owner, ...members] = this.devices;
    this.devices.forEach((device) => device.setOnline(true));
    await owner!.services.sync.waitUntilIdle();
    for (const member of members) {
      await owner!.services.members.changeRole(getUserId(member), 'editor');
    }
    await syncDevices(...this.devices, ...this.devices);
    this.devices.push(await createSignedInDevice({ server: this.server, family: null }));
    for (const { services } of this.devices) {
      for (const { record } of services.replicas.getActiveView()!.rejectedChanges) {
        await services.records.discardRejectedChange(record.id);
      }
    }
    return this.devices.map(({ services }) => services.records.listAll());
  }

  stop(): void {
    this.devices.forEach(({ services }) => services.stop());
  }

  private async runAction(
    device: TestDevice,
    { action, deviceIndex, choice }: Step,
  ): Promise<void> {
    switch (action) {
      case 'sync':
        return device.services.sync.syncNow();
      case 'toggleNetwork':
        return device.setOnline(!device.adapters.network.isOnline());
      case 'toggleRole':
        return this.toggleRole(device);
      case 'backUp':
        this.backup = this.server.createBackup();
        return;
      case 'restoreBackup':
        return this.server.restoreBackup(this.backup!);
      default:
        return this.saveEdit(deviceIndex, action, choice);
    }
  }

  private async toggleRole(device: TestDevice): Promise<void> {
    const owner = this.devices[0]!;
    if (device !== owner && owner.adapters.network.isOnline()) {
      const role = getView(device).summary.role === 'viewer' ? 'editor' : 'viewer';
      await owner.services.members.changeRole(getUserId(device), role);
    }
  }

  private async saveEdit(deviceIndex: number, edit: Edit, choice: number): Promise<void> {
    const device = this.devices[deviceIndex]!;
    this.advanceClocks();
    const updatedAt = new Date(this.clock.now()).toISOString();
    const drafts = createDrafts(device, edit, choice);
    try {
      await device.services.records.save(drafts, { restoresProfiles: edit === 'restoreProfile' });
    } catch (error) {
      if (EXPECTED_SAVE_ERRORS.includes(getErrorCode(error))) {
        return;
      }
      throw error;
    }
    for (const record of Object.values(drafts).flat()) {
      this.model.addWrite(deviceIndex, { ...record, updatedAt }, edit === 'editProfile');
    }
  }

  private advanceClocks(): void {
    this.clock.advanceBy(STEP_DURATION_MS);
    this.devices.forEach(({ adapters }) => adapters.clock.advanceBy(STEP_DURATION_MS));
  }

  private injectNetworkFaults(http: Http, deviceIndex: number): Http {
    const fetchSync = async (request: Request): Promise<Response> => {
      const step = this.faultyStep;
      const { changes } = await request.clone().json();
      this.faultyStep = null;
      if (step?.fault === 'repeatRequest') {
        await http.fetch(request.clone());
      }
      const response = await http.fetch(request.clone());
      this.sentRequests.push(request);
      if (step) {
        await this.applyFault(step);
      }
      if (response.status === 403) {
        changes.forEach(({ record }: TypedRecord) =>
          this.model.refuseWrites(deviceIndex, record.id),
        );
      }
      return response;
    };
    return {
      ...http,
      fetch: (request) =>
        request.url.endsWith('/sync') ? fetchSync(request) : http.fetch(request),
    };
  }

  private async applyFault({ fault, deviceIndex, choice }: Step): Promise<void> {
    if (fault === 'dropResponse') {
      throw new TypeError('Network request failed');
    } else if (fault === 'replayOldRequest') {
      await this.server.fetch(this.sentRequests[choice % this.sentRequests.length]!.clone());
    } else if (fault === 'editInFlight') {
      await this.saveEdit(deviceIndex, EDITS[choice % EDITS.length]!, choice);
    }
  }
}
