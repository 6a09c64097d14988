import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { translateErrorCode } from '@/i18n/translate_error';
import type { Invite, InviteRole } from '@/store/members';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { CardList } from '../../components/card';
import { ListRow } from '../../components/list_row';
import { SectionHeader } from '../../components/section_header';
import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';
import { useInvites } from '../hooks/use_invites';
import { formatInviteCode } from '../invite_code';
import { describeTimeLeft } from '../time_descriptions';
import { InviteSheet } from './invite_sheet';

/** The owner's invite button and pending invites. A sheet closes when its invite is used. */
export function InvitesSection({ familyName }: { familyName: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { runAction, isRunning } = useActionRunner();
  const { invites, now, loadErrorCode, loadInvites, createInvite, cancelInvite } = useInvites();
  const [selection, setSelection] = useState<{ inviteId: string; isNew: boolean } | null>(null);
  const selectedInvite = invites.find(({ id }) => id === selection?.inviteId);

  async function openNewInvite(role: InviteRole): Promise<void> {
    const { id } = await createInvite(role);
    setSelection({ inviteId: id, isNew: true });
  }

  async function replaceInvite(invite: Invite, role: InviteRole): Promise<void> {
    await openNewInvite(role);
    await cancelInvite(invite);
  }

  async function withdrawInvite(invite: Invite): Promise<void> {
    await cancelInvite(invite);
    showToast(t('family.invite.cancelled'));
  }

  return (
    <>
      <Button
        icon="account-plus-outline"
        label={t('family.invite.create')}
        isLoading={isRunning}
        onPress={() => runAction(() => openNewInvite('editor'))}
      />
      {loadErrorCode && (
        <Banner
          variant="warning"
          title={t('family.invite.loadFailed')}
          message={translateErrorCode(t, loadErrorCode)}
          actions={[{ label: t('common.retry'), onPress: loadInvites }]}
        />
      )}
      {invites.length > 0 && (
        <InviteList
          invites={invites}
          now={now}
          onSelect={(inviteId) => setSelection({ inviteId, isNew: false })}
        />
      )}
      {selection && selectedInvite && (
        <InviteSheet
          invite={selectedInvite}
          familyName={familyName}
          now={now}
          isNew={selection.isNew}
          isBusy={isRunning}
          onChangeRole={(role) => runAction(() => replaceInvite(selectedInvite, role))}
          onCancelInvite={() => runAction(() => withdrawInvite(selectedInvite))}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}

interface InviteListProps {
  invites: readonly Invite[];
  now: number;
  onSelect: (inviteId: string) => void;
}

function InviteList({ invites, now, onSelect }: InviteListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('family.invite.pending')} count={invites.length} />
      <CardList>
        {invites.map(({ id, code, role, expiresAt }) => (
          <ListRow
            key={id}
            icon="qrcode"
            title={formatInviteCode(code)}
            subtitle={describeTimeLeft(t, expiresAt, now)}
            value={t(`family.roles.${role}`)}
            onPress={() => onSelect(id)}
          />
        ))}
      </CardList>
    </>
  );
}
