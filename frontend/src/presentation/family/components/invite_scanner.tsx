import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/banner';
import { QrScannerPanel } from '../../components/qr_scanner_panel';
import { parseInviteCode } from '../invite_code';

interface InviteScannerProps {
  isJoining: boolean;
  error: string | undefined;
  onSubmit: (code: string) => void;
}

export function InviteScanner({ isJoining, error, onSubmit }: InviteScannerProps): ReactElement {
  const { t } = useTranslation();
  // Undefined before the first scan, null after the scan of a QR code that is not an invite.
  const [scannedCode, setScannedCode] = useState<string | null>();

  // A code that stays in view is submitted once, since the server limits join attempts.
  function readQrText(qrText: string): void {
    const code = parseInviteCode(qrText);
    if (isJoining || code === scannedCode) return;
    setScannedCode(code);
    if (code) onSubmit(code);
  }

  function renderStatus(): ReactElement {
    if (isJoining) return <Banner icon="timer-sand" message={t('family.join.joining')} />;
    if (scannedCode === null) {
      return <Banner variant="error" message={t('family.join.notAnInvite')} />;
    }
    if (scannedCode && error) {
      const retryAction = { label: t('common.retry'), onPress: () => onSubmit(scannedCode) };
      return <Banner variant="error" message={error} actions={[retryAction]} />;
    }
    return <Banner icon="qrcode-scan" message={t('family.join.scanPrompt')} />;
  }

  return <QrScannerPanel onScan={readQrText}>{renderStatus()}</QrScannerPanel>;
}
