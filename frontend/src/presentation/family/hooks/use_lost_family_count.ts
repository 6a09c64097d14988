import { useEffect, useState } from 'react';

import { useServices } from '@/store/services_context';

/**
 * Counts how often the active family was erased from the device. As a navigation key it closes that
 * family's pages, so that an open form cannot save into the family that becomes active next.
 */
export function useLostFamilyCount(): number {
  const { replicas } = useServices();
  const [lostFamilyCount, setLostFamilyCount] = useState(0);
  useEffect(
    () =>
      replicas.store.subscribe(({ views }, { activeView: previousView }) => {
        if (previousView && !views.some(({ summary }) => summary.id === previousView.summary.id)) {
          setLostFamilyCount((count) => count + 1);
        }
      }),
    [replicas],
  );
  return lostFamilyCount;
}
