import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import type { Adapters } from './adapters';

const AdaptersContext = createContext<Adapters | null>(null);

interface AdaptersProviderProps {
  adapters: Adapters;
  children: ReactNode;
}

export function AdaptersProvider({ adapters, children }: AdaptersProviderProps): ReactElement {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (adapters === null) {
    throw new Error('useAdapters was called outside AdaptersProvider');
  }
  return adapters;
}
