import type { Pages } from '../navigation/route_types';

export type ImportRoutes = {
  ImportPaper: { profileId: string };
};

export const IMPORT_PAGES: Pages<ImportRoutes> = {};
