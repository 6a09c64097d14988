import type { Pages } from '../navigation/route_types';
import { DataSourcesPage } from './pages/data_sources_page';
import { HomeCountryPage } from './pages/home_country_page';
import { PrivacyPage } from './pages/privacy_page';

export type SettingsRoutes = {
  DataSources: undefined;
  HomeCountry: undefined;
  Privacy: undefined;
};

export const SETTINGS_PAGES: Pages<SettingsRoutes> = {
  DataSources: DataSourcesPage,
  HomeCountry: HomeCountryPage,
  Privacy: PrivacyPage,
};
