import type { Pages } from '../navigation/route_types';

export type FamilyRoutes = {
  JoinFamily: undefined;
  RecentlyDeleted: undefined;
};

export const FAMILY_PAGES: Pages<FamilyRoutes> = {};
