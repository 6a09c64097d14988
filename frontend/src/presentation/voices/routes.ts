import type { Pages } from '../navigation/route_types';
import { VoicesPage } from './pages/voices_page';

export type VoicesRoutes = {
  Voices: undefined;
};

export const VOICES_PAGES: Pages<VoicesRoutes> = {
  Voices: VoicesPage,
};
