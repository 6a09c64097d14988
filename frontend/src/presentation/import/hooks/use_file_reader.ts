import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import { checkFileSize } from '@/domain/import/file_text';

import { useActionRunner } from '../../hooks/use_action_runner';
import { translateImportError } from '../translate_import_error';

interface FileReader {
  chooseFile: () => void;
  isReading: boolean;
  /** Why the last file was refused, as a sentence for the user. */
  refusal: string | null;
}

/** Hands a picked file to `parseBytes`, which may throw. An oversized file is refused unread. */
export function useFileReader(
  maximumByteCount: number,
  parseBytes: (bytes: Uint8Array) => void,
): FileReader {
  const { t } = useTranslation();
  const { documentPicker } = useAdapters();
  const { runAction, isRunning } = useActionRunner();
  const [refusal, setRefusal] = useState<string | null>(null);

  async function readFile(): Promise<void> {
    setRefusal(null);
    try {
      const document = await documentPicker.pickDocument();
      if (!document) return;
      checkFileSize(document.byteCount, maximumByteCount);
      parseBytes(await document.readBytes());
    } catch (error) {
      setRefusal(translateImportError(t, error));
    }
  }

  return { chooseFile: () => void runAction(readFile), isReading: isRunning, refusal };
}
