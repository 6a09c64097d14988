import type { Pages } from '../navigation/route_types';
import { ExportRestorePage } from './pages/export_restore_page';

export type ExportRoutes = {
  ExportRestore: undefined;
};

export const EXPORT_PAGES: Pages<ExportRoutes> = { ExportRestore: ExportRestorePage };
