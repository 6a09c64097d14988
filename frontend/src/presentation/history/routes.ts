import type { Pages } from '../navigation/route_types';
import { HistoryPage } from './pages/history_page';

export type HistoryRoutes = {
  History: { profileId: string; diseaseId?: string };
};

export const HISTORY_PAGES: Pages<HistoryRoutes> = { History: HistoryPage };
