import { useEffect, useState } from 'react';

import { useAdapters } from '@/adapters/adapters_context';
import { useAttachment } from '@/store/hooks/device_hooks';

/** Returns the photo's URI; null if it is not on this device, undefined while that is unknown. */
export function useAttachmentUri(attachmentId: string): string | null | undefined {
  const { files } = useAdapters();
  const localPath = useAttachment(attachmentId)?.localPath;
  const [urisByPath, setUrisByPath] = useState<Record<string, string | null>>({});

  useEffect(() => {
    if (localPath === undefined) return;
    void files
      .getUri(localPath)
      .catch(() => null)
      .then((uri) => setUrisByPath((uris) => ({ ...uris, [localPath]: uri })));
  }, [files, localPath]);

  return localPath === undefined ? null : urisByPath[localPath];
}
