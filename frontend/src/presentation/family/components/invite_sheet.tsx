import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useAdapters } from '@/adapters/adapters_context';
import { useFormatter } from '@/i18n/formatter_context';
import { joinList } from '@/i18n/text_lists';
import { useDeletedProfiles, useProfiles } from '@/store/hooks/record_hooks';
import type { Invite, InviteRole } from '@/store/members';

import { Banner } from '../../components/banner';
import { Button, IconButton } from '../../components/button';
import { useCardStyles } from '../../components/card';
import { SegmentedControl } from '../../components/segmented_control';
import { Sheet } from '../../components/sheet';
import { Column, Row } from '../../components/stack';
import { Text } from '../../components/text';
import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';
import { formatInviteCode } from '../invite_code';
import { describeTimeLeft } from '../time_descriptions';
import { RoleBadge } from './role_badge';

const INVITE_ROLES: readonly InviteRole[] = ['editor', 'viewer'];
const MAX_QR_SIZE = 168;
const QR_HEIGHT_RATIO = 0.2;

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
  const styles = useStyles();
  const { runAction } = useActionRunner();
  // A role change replaces the code, which would invalidate one that was already sent.
  const [isRoleLocked, setIsRoleLocked] = useState(!isNew);
  const { code, role, expiresAt } = invite;
  const time = formatter.formatInstant(expiresAt);

  async function copyCode(): Promise<void> {
    await clipboard.writeText(code);
    setIsRoleLocked(true);
    showToast(t('family.invite.copied'));
  }

  async function shareCode(): Promise<void> {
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
      {isRoleLocked ? (
        <Row style={styles.lockedRole}>
          <RoleBadge role={role} />
        </Row>
      ) : (
        <SegmentedControl
          label={t('family.invite.role')}
          options={INVITE_ROLES.map((value) => ({ value, label: t(`family.roles.${value}`) }))}
          value={role}
          onChange={(newRole) => newRole !== role && onChangeRole(newRole)}
        />
      )}
      <Column style={styles.centred}>
        <InviteQrCode code={code} />
        <Row gap="xs" style={styles.codeRow}>
          <Text variant="display" selectable maxFontSizeMultiplier={1.3} style={styles.code}>
            {formatInviteCode(code)}
          </Text>
          <IconButton
            label={t('family.invite.copy')}
            icon="content-copy"
            isDisabled={isBusy}
            onPress={() => runAction(copyCode)}
          />
        </Row>
        <Text variant="caption" align="center">
          {t('family.invite.validity', { time })}
        </Text>
        <Text variant="caption" weight="medium" align="center">
          {describeTimeLeft(t, expiresAt, now)}
        </Text>
      </Column>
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

function InviteQrCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const style = [useCardStyles().surface, useStyles().qrCode];
  return (
    <View accessible role="img" aria-label={t('family.invite.qrCode')} style={style}>
      <QRCode
        value={code}
        size={Math.min(MAX_QR_SIZE, height * QR_HEIGHT_RATIO)}
        color={colors.codeForeground}
        backgroundColor={colors.codeBackground}
      />
    </View>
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

const useStyles = createStylesHook(({ colors }) => ({
  centred: { alignItems: 'center' },
  lockedRole: { justifyContent: 'center' },
  qrCode: { padding: SPACING.lg, backgroundColor: colors.codeBackground },
  codeRow: { marginTop: SPACING.sm, paddingStart: MIN_TOUCH_SIZE / 2 },
  code: { letterSpacing: 2 },
  cancel: { marginTop: -SPACING.sm, marginBottom: -SPACING.lg },
}));
