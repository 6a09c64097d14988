import type { Pages } from '../navigation/route_types';

export type CatalogueRoutes = {
  VaccineDetail: { vaccineId: string };
  DiseaseDetail: { diseaseId: string };
};

export const CATALOGUE_PAGES: Pages<CatalogueRoutes> = {};
