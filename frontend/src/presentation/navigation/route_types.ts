import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { CatalogueRoutes } from '../catalogue/routes';
import type { DoseRoutes } from '../dose/routes';
import type { ExportRoutes } from '../export/routes';
import type { FamilyRoutes } from '../family/routes';
import type { HistoryRoutes } from '../history/routes';
import type { ImportRoutes } from '../import/routes';
import type { OnboardingRoutes } from '../onboarding/routes';
import type { ProfileRoutes } from '../profile/routes';
import type { RemindersRoutes } from '../reminders/routes';
import type { SettingsRoutes } from '../settings/routes';
import type { TravelRoutes } from '../travel/routes';
import type { VoicesRoutes } from '../voices/routes';

export type TabRoutes = {
  Home: undefined;
  Catalogue: undefined;
  Family: undefined;
  Settings: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & CatalogueRoutes &
  DoseRoutes &
  ExportRoutes &
  FamilyRoutes &
  HistoryRoutes &
  ImportRoutes &
  OnboardingRoutes &
  ProfileRoutes &
  RemindersRoutes &
  SettingsRoutes &
  TravelRoutes &
  VoicesRoutes;

export type PageProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

/** The page of each route of a feature. */
export type Pages<Routes> = {
  [Name in keyof Routes & keyof RootRoutes]: ComponentType<PageProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootRoutes {}
  }
}
