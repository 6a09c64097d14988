import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { translateErrorCode } from '@/i18n/translate_error';
import { CATALOGUE_PAGES } from '@/presentation/catalogue/routes';
import { OverlayHost } from '@/presentation/components/overlay_host';
import { ToastProvider } from '@/presentation/components/toast';
import { DOSE_PAGES } from '@/presentation/dose/routes';
import { EXPORT_PAGES } from '@/presentation/export/routes';
import { ViewOnlyDialog } from '@/presentation/family/components/view_only_dialog';
import { useLostFamilyCount } from '@/presentation/family/hooks/use_lost_family_count';
import { FAMILY_PAGES } from '@/presentation/family/routes';
import { HISTORY_PAGES } from '@/presentation/history/routes';
import { IMPORT_PAGES } from '@/presentation/import/routes';
import { navigationRef } from '@/presentation/navigation/navigation_ref';
import type { Pages, RootRoutes } from '@/presentation/navigation/route_types';
import { ONBOARDING_PAGES } from '@/presentation/onboarding/routes';
import { PROFILE_PAGES } from '@/presentation/profile/routes';
import { REMINDERS_PAGES } from '@/presentation/reminders/routes';
import { SETTINGS_PAGES } from '@/presentation/settings/routes';
import { createNavigationTheme } from '@/presentation/theme/library_themes';
import { useTheme } from '@/presentation/theme/theme';
import { TRAVEL_PAGES } from '@/presentation/travel/routes';
import { VOICES_PAGES } from '@/presentation/voices/routes';
import { usePreferences } from '@/store/hooks/device_hooks';
import { useAppStatus, useStartupErrorCode } from '@/store/hooks/session_hooks';
import { useServices } from '@/store/services_context';

import { FailurePage } from './failure_page';
import { TabNavigator } from './tab_navigator';

type RouteName = keyof RootRoutes;

const Stack = createNativeStackNavigator<RootRoutes>();

const PAGES: Pages<RootRoutes> = {
  Tabs: TabNavigator,
  ...CATALOGUE_PAGES,
  ...DOSE_PAGES,
  ...EXPORT_PAGES,
  ...FAMILY_PAGES,
  ...HISTORY_PAGES,
  ...IMPORT_PAGES,
  ...ONBOARDING_PAGES,
  ...PROFILE_PAGES,
  ...REMINDERS_PAGES,
  ...SETTINGS_PAGES,
  ...TRAVEL_PAGES,
  ...VOICES_PAGES,
};

const ENTRY_ROUTES: readonly RouteName[] = ['Welcome', 'SignIn', 'FamilySetup'];
const MAIN_ROUTES = (Object.keys(PAGES) as RouteName[]).filter(
  (name) => !ENTRY_ROUTES.includes(name),
);

/** The routes that exist for the current session. The first one is shown when they change. */
function useRouteNames(): readonly RouteName[] {
  const status = useAppStatus();
  const { hasSeenWelcome } = usePreferences();
  switch (status) {
    case 'ready':
    case 'session_expired':
      return MAIN_ROUTES;
    case 'needs_family':
      return ['FamilySetup', 'NewFamily', 'JoinFamily'];
    default:
      return [hasSeenWelcome ? 'SignIn' : 'Welcome'];
  }
}

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const routeNames = useRouteNames();
  const startupErrorCode = useStartupErrorCode();
  const navigationKey = String(useLostFamilyCount());

  if (startupErrorCode) {
    return (
      <FailurePage
        title={t('common.startupFailed')}
        message={translateErrorCode(t, startupErrorCode)}
        onRetry={() => void services.start()}
      />
    );
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={theme.isRtl ? 'rtl' : 'ltr'}
    >
      <ToastProvider>
        <OverlayHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {routeNames.map((name) => (
              <Stack.Screen
                key={name}
                navigationKey={navigationKey}
                name={name}
                component={PAGES[name] as ComponentType}
              />
            ))}
          </Stack.Navigator>
          <ViewOnlyDialog />
        </OverlayHost>
      </ToastProvider>
    </NavigationContainer>
  );
}
