import type { Pages } from '../navigation/route_types';

export type ExportRoutes = {
  ExportRestore: undefined;
};

export const EXPORT_PAGES: Pages<ExportRoutes> = {};
