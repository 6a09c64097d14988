import type { ApiClient } from '@/api/api_client';
import type { Role } from '@/domain/records/record_types';

import { updateMetadata } from './replica/replica';
import type { Member } from './replica/replica_schemas';
import type { Replicas } from './replica/replicas';
import type { Session } from './session/session';

export type InviteRole = Exclude<Role, 'owner'>;

export interface Invite {
  id: string;
  code: string;
  familyId: string;
  role: InviteRole;
  expiresAt: string;
}

/** Manages the members and invites of the active family. Every action needs the server. */
export class Members {
  constructor(
    private readonly api: ApiClient,
    private readonly replicas: Replicas,
    private readonly session: Session,
  ) {}

  async changeRole(userId: string, role: InviteRole): Promise<void> {
    const path = { familyId: this.replicas.getActiveFamilyId(), userId };
    const members = await this.api.send((client) =>
      client.PATCH('/families/{familyId}/members/{userId}', { params: { path }, body: { role } }),
    );
    await this.updateMembers(path.familyId, () => members);
  }

  async remove(userId: string): Promise<void> {
    const path = { familyId: this.replicas.getActiveFamilyId(), userId };
    await this.api.send((client) =>
      client.DELETE('/families/{familyId}/members/{userId}', { params: { path } }),
    );
    await this.updateMembers(path.familyId, (members) =>
      members.filter((member) => member.userId !== userId),
    );
  }

  async transferOwnership(userId: string): Promise<void> {
    const path = { familyId: this.replicas.getActiveFamilyId() };
    const members = await this.api.send((client) =>
      client.PUT('/families/{familyId}/owner', { params: { path }, body: { userId } }),
    );
    await this.updateMembers(path.familyId, () => members);
  }

  async listInvites(): Promise<Invite[]> {
    const query = { familyId: this.replicas.getActiveFamilyId() };
    return this.api.send((client) => client.GET('/invites', { params: { query } }));
  }

  async createInvite(role: InviteRole): Promise<Invite> {
    const body = { familyId: this.replicas.getActiveFamilyId(), role };
    return this.api.send((client) => client.POST('/invites', { body }));
  }

  async cancelInvite(invite: Pick<Invite, 'id'>): Promise<void> {
    const path = { inviteId: invite.id };
    await this.api.send((client) => client.DELETE('/invites/{inviteId}', { params: { path } }));
  }

  private updateMembers(familyId: string, getMembers: (members: Member[]) => Member[]) {
    const userId = this.session.store.getState().user?.id;
    return this.replicas.update(familyId, (replica) => {
      const { summary } = replica.metadata;
      const members = getMembers(replica.metadata.members);
      const role = members.find((member) => member.userId === userId)?.role ?? summary.role;
      return updateMetadata(replica, { members, summary: { ...summary, role } });
    });
  }
}
