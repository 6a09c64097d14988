import type { Pages } from '../navigation/route_types';

export type VoicesRoutes = {
  Voices: undefined;
};

export const VOICES_PAGES: Pages<VoicesRoutes> = {};
