import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useFormatter } from '@/i18n/formatter_context';
import type { Invite } from '@/store/members';

import { IconButton } from '../../components/button';
import { useCardStyles } from '../../components/card';
import { Column, Row } from '../../components/stack';
import { Text } from '../../components/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';
import { formatInviteCode } from '../invite_code';
import { describeTimeLeft } from '../time_descriptions';

const MAX_QR_SIZE = 168;
const QR_HEIGHT_RATIO = 0.2;

interface InviteDetailsProps {
  invite: Invite;
  /** The server's time, in epoch milliseconds. */
  now: number;
  isCopyDisabled: boolean;
  onCopy: () => void;
}

/** An invite's code, as a QR code and as text, and its expiry. */
export function InviteDetails(props: InviteDetailsProps): ReactElement {
  const { invite, now, isCopyDisabled, onCopy } = props;
  const formatter = useFormatter();
  const { t } = formatter;
  const styles = useStyles();
  return (
    <Column style={styles.details}>
      <InviteQrCode code={invite.code} />
      <Row gap="xs" style={styles.codeRow}>
        <Text variant="display" selectable maxFontSizeMultiplier={1.3} style={styles.code}>
          {formatInviteCode(invite.code)}
        </Text>
        <IconButton
          label={t('family.invite.copy')}
          icon="content-copy"
          isDisabled={isCopyDisabled}
          onPress={onCopy}
        />
      </Row>
      <Text variant="caption" align="center">
        {t('family.invite.validity', { time: formatter.formatInstant(invite.expiresAt) })}
      </Text>
      <Text variant="caption" weight="medium" align="center">
        {describeTimeLeft(t, invite.expiresAt, now)}
      </Text>
    </Column>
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

const useStyles = createStylesHook(({ colors }) => ({
  details: { alignItems: 'center' },
  qrCode: { padding: SPACING.lg, backgroundColor: colors.codeBackground },
  codeRow: { marginTop: SPACING.sm, paddingStart: MIN_TOUCH_SIZE / 2 },
  code: { letterSpacing: 2 },
}));
