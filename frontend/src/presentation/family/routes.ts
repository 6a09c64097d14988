import type { Pages } from '../navigation/route_types';
import { JoinFamilyPage } from './pages/join_family_page';
import { RecentlyDeletedPage } from './pages/recently_deleted_page';
import { RejectedChangesPage } from './pages/rejected_changes_page';

export type FamilyRoutes = {
  JoinFamily: undefined;
  RecentlyDeleted: undefined;
  RejectedChanges: undefined;
};

export const FAMILY_PAGES: Pages<FamilyRoutes> = {
  JoinFamily: JoinFamilyPage,
  RecentlyDeleted: RecentlyDeletedPage,
  RejectedChanges: RejectedChangesPage,
};
