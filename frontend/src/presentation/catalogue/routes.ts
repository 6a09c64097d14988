import type { Pages } from '../navigation/route_types';
import { DiseaseDetailPage } from './pages/disease_detail_page';
import { VaccineDetailPage } from './pages/vaccine_detail_page';

export type CatalogueRoutes = {
  VaccineDetail: { vaccineId: string };
  DiseaseDetail: { diseaseId: string };
};

export const CATALOGUE_PAGES: Pages<CatalogueRoutes> = {
  VaccineDetail: VaccineDetailPage,
  DiseaseDetail: DiseaseDetailPage,
};
