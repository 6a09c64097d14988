import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import {
  addQrPart,
  countScannedParts,
  joinQrParts,
  type QrParts,
} from '@/domain/import/health_card_qr';

import { Banner } from '../../components/banner';
import { QrScannerPanel } from '../../components/qr_scanner_panel';
import { translateImportError } from '../translate_import_error';

interface CardScannerProps {
  /** Receives the credential once every QR code of the card is scanned. May throw a refusal. */
  onScanned: (credential: string) => void;
}

export function CardScanner({ onScanned }: CardScannerProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const [parts, setParts] = useState<QrParts>([]);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function readQrText(qrText: string): void {
    try {
      const nextParts = addQrPart(parts, qrText);
      const credential = joinQrParts(nextParts);
      setParts(credential === null ? nextParts : []);
      setErrorMessage(null);
      if (credential !== null) onScanned(credential);
      haptics.play('success');
    } catch (error) {
      haptics.play('warning');
      setErrorMessage(translateImportError(t, error));
    }
  }

  return (
    <QrScannerPanel onScan={readQrText}>
      {errorMessage && <Banner variant="error" message={errorMessage} />}
      {parts.length === 0 ? (
        <Banner icon="qrcode-scan" message={t('import.digital.scanPrompt')} />
      ) : (
        <Banner
          variant="success"
          message={t('import.digital.scanProgress', {
            scanned: countScannedParts(parts),
            total: parts.length,
          })}
        />
      )}
    </QrScannerPanel>
  );
}
