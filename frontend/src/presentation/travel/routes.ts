import type { Pages } from '../navigation/route_types';

export type TravelRoutes = {
  Travel: { profileId?: string; planId?: string };
};

export const TRAVEL_PAGES: Pages<TravelRoutes> = {};
