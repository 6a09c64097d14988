import type { Pages } from '../navigation/route_types';
import { ImportDigitalPage } from './pages/import_digital_page';
import { ImportPaperPage } from './pages/import_paper_page';

export type ImportRoutes = {
  ImportPaper: { profileId: string };
  ImportDigital: { profileId: string };
};

export const IMPORT_PAGES: Pages<ImportRoutes> = {
  ImportPaper: ImportPaperPage,
  ImportDigital: ImportDigitalPage,
};
