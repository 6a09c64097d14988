import type { Pages } from '../navigation/route_types';

export type SettingsRoutes = {
  DataSources: undefined;
};

export const SETTINGS_PAGES: Pages<SettingsRoutes> = {};
