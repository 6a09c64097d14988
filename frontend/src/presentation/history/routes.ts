import type { Pages } from '../navigation/route_types';

export type HistoryRoutes = {
  History: { profileId: string; diseaseId?: string };
};

export const HISTORY_PAGES: Pages<HistoryRoutes> = {};
