import type { ApiClient } from '@/api/api_client';
import type { Family, Role } from '@/domain/records/record_types';

import type { Attachments } from './attachments';
import type { DeviceValues } from './device_values';
import type { Notices } from './notices';
import type { Replicas } from './replica/replicas';

type NewFamily = Pick<Family, 'id' | 'name' | 'country'>;

interface Membership {
  family: NewFamily;
  role: Role;
}

interface FamiliesDependencies {
  api: ApiClient;
  replicas: Replicas;
  deviceValues: DeviceValues;
  attachments: Attachments;
  notices: Notices;
  requestSync(familyId: string): void;
}

/** Adds the user's families to the device and erases them from it. */
export class Families {
  /** The families that the user is leaving or deleting, whose loss needs no notice. */
  private readonly departingFamilyIds = new Set<string>();

  constructor(private readonly dependencies: FamiliesDependencies) {}

  /** A retry with the same `id` creates no second family. */
  async create({ id, name, country }: NewFamily): Promise<void> {
    const body = { id, name, country };
    await this.enter(
      await this.dependencies.api.send((client) => client.POST('/families', { body })),
    );
  }

  async join(code: string): Promise<void> {
    const body = { code };
    await this.enter(
      await this.dependencies.api.send((client) => client.POST('/invites/join', { body })),
    );
  }

  setActive(familyId: string): Promise<void> {
    return this.dependencies.replicas.setActive(familyId);
  }

  leave(): Promise<void> {
    return this.depart((familyId) =>
      this.dependencies.api.send((client) =>
        client.POST('/families/{familyId}/leave', { params: { path: { familyId } } }),
      ),
    );
  }

  delete(): Promise<void> {
    return this.depart((familyId) =>
      this.dependencies.api.send((client) =>
        client.DELETE('/families/{familyId}', { params: { path: { familyId } } }),
      ),
    );
  }

  /** Never removes a family: one that is missing may be absent only from a restored backup. */
  async addMemberships(memberships: readonly Membership[]): Promise<void> {
    for (const { family, role } of memberships) {
      const { id, name, country } = family;
      await this.dependencies.replicas.add({ id, name, country, role });
    }
  }

  /** Erases a family to which the server says the user no longer belongs. */
  async eraseLostFamily(
    familyId: string,
    reason: 'membership_revoked' | 'family_deleted',
  ): Promise<void> {
    const { replicas, notices } = this.dependencies;
    const summary = replicas.findView(familyId)?.summary;
    if (summary && !this.departingFamilyIds.has(familyId)) {
      await notices.add(reason, summary.name);
    }
    await this.erase(familyId);
  }

  /** Erases a profile's photos and drafts, and reports the unsynced edits that go with its records. */
  async prepareProfileErasure(familyId: string, profileId: string): Promise<void> {
    const { replicas, notices } = this.dependencies;
    const entries = replicas.findReplica(familyId)?.partitions.get(profileId)?.values() ?? [];
    if ([...entries].some(({ change }) => change && !change.record.deleted)) {
      await notices.add('profile_erased', replicas.findView(familyId)?.summary.name);
    }
    await this.erasePhotosAndDrafts(profileId);
  }

  private async erasePhotosAndDrafts(profileId: string): Promise<void> {
    await this.dependencies.attachments.eraseProfile(profileId);
    await this.dependencies.deviceValues.eraseProfile(profileId);
  }

  private async enter(membership: Membership): Promise<void> {
    await this.addMemberships([membership]);
    await this.setActive(membership.family.id);
    this.dependencies.requestSync(membership.family.id);
  }

  private async depart(sendRequest: (familyId: string) => Promise<unknown>): Promise<void> {
    const familyId = this.dependencies.replicas.getActiveFamilyId();
    this.departingFamilyIds.add(familyId);
    try {
      await sendRequest(familyId);
      await this.erase(familyId);
    } finally {
      this.departingFamilyIds.delete(familyId);
    }
  }

  /** The replica goes last, so that the next sync repeats an interrupted erasure. */
  private async erase(familyId: string): Promise<void> {
    const { replicas } = this.dependencies;
    for (const profileId of replicas.findReplica(familyId)?.partitions.keys() ?? []) {
      await this.erasePhotosAndDrafts(profileId);
    }
    await replicas.erase(familyId);
  }
}
