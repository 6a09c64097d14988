import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/adapters_context';
import { useFormatter } from '@/i18n/formatter_context';
import { joinList } from '@/i18n/text_lists';
import { useDeletedProfiles, useProfiles } from '@/store/hooks/record_hooks';
import type { Invite, InviteRole } from '@/store/members';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { SegmentedControl } from '../../components/segmented_control';
import { Sheet } from '../../components/sheet';
import { Row } from '../../components/stack';
import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';
import { SPACING } from '../../theme/metrics';
import { InviteDetails } from './invite_details';
import { RoleBadge } from './role_badge';

const INVITE_ROLES: readonly InviteRole[] = ['editor', 'viewer'];

interface InviteSheetProps {
  invite: Invite;
  familyName: string;
  now: number;
  /** False for an invite that may already have been passed on. */
  isNew: boolean;
  isBusy: boolean;
  onChangeRole: (role: InviteRole) => void;
  onCancelInvite: () => void;
  onClose: () => void;
}

export function InviteSheet(props: InviteSheetProps): ReactElement {
  const { invite, familyName: family, now, isNew, isBusy, onChangeRole } = props;
  const formatter = useFormatter();
  const { t } = formatter;
  const { clipboard, sharing } = useAdapters();
  const showToast = useToast();
  const { runAction } = useActionRunner();
  // A role change replaces the code, which would invalidate one that was already sent.
  const [isRoleLocked, setIsRoleLocked] = useState(!isNew);
  const { code, role, expiresAt } = invite;

  async function copyCode(): Promise<void> {
    await clipboard.writeText(code);
    setIsRoleLocked(true);
    showToast(t('family.invite.copied'));
  }

  async function shareCode(): Promise<void> {
    const time = formatter.formatInstant(expiresAt);
    await sharing.shareText(t('family.invite.shareMessage', { family, time, code }));
    setIsRoleLocked(true);
  }

  return (
    <Sheet
      title={t('family.invite.title', { family })}
      footer={
        <Button
          icon="share-variant"
          label={t('family.invite.share')}
          isLoading={isBusy}
          onPress={() => runAction(shareCode)}
        />
      }
      onClose={props.onClose}
    >
      <InviteRoleControl role={role} onChange={isRoleLocked ? undefined : onChangeRole} />
      <InviteDetails
        invite={invite}
        now={now}
        isCopyDisabled={isBusy}
        onCopy={() => runAction(copyCode)}
      />
      <RevealedProfiles />
      <Button
        variant="dangerLink"
        label={t('family.invite.cancel')}
        isDisabled={isBusy}
        onPress={props.onCancelInvite}
        style={styles.cancel}
      />
    </Sheet>
  );
}

interface InviteRoleControlProps {
  role: InviteRole;
  /** Absent once the role can no longer change. */
  onChange?: (role: InviteRole) => void;
}

function InviteRoleControl({ role, onChange }: InviteRoleControlProps): ReactElement {
  const { t } = useTranslation();
  if (!onChange) {
    return (
      <Row style={styles.lockedRole}>
        <RoleBadge role={role} />
      </Row>
    );
  }
  return (
    <SegmentedControl
      label={t('family.invite.role')}
      options={INVITE_ROLES.map((value) => ({ value, label: t(`family.roles.${value}`) }))}
      value={role}
      onChange={(newRole) => newRole !== role && onChange(newRole)}
    />
  );
}

/** Includes the recently deleted profiles, whose records a new member also receives. */
function RevealedProfiles(): ReactElement {
  const { t } = useTranslation();
  const profileNames = [...useProfiles(), ...useDeletedProfiles()].map(
    ({ profile }) => profile.name,
  );
  const names = joinList(t, profileNames);
  const message = names ? t('family.invite.reveals', { names }) : t('family.invite.revealsFuture');
  return <Banner icon="eye-outline" message={message} />;
}

const styles = StyleSheet.create({
  lockedRole: { justifyContent: 'center' },
  cancel: { marginTop: -SPACING.sm, marginBottom: -SPACING.lg },
});
