import type { Pages } from '../navigation/route_types';
import { TravelPage } from './pages/travel_page';

export type TravelRoutes = {
  /** `planId` opens a saved trip. Otherwise a new one starts, with `profileId` as its traveller. */
  Travel: { profileId?: string; planId?: string };
};

export const TRAVEL_PAGES: Pages<TravelRoutes> = { Travel: TravelPage };
