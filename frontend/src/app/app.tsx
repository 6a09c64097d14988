import { useFonts } from 'expo-font';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from '@/adapters/adapters';
import { AdaptersProvider } from '@/adapters/adapters_context';
import { FONT_FILES } from '@/presentation/theme/font_files';
import type { Services } from '@/store/services';
import { ServicesProvider } from '@/store/services_context';

import { AppearanceProvider } from './appearance_provider';
import { ErrorBoundary } from './error_boundary';
import { createReminderReconciler } from './reminders';
import { RootNavigator } from './root_navigator';

interface AppProps {
  adapters: Adapters;
  /** Created by the entry point, which shares them with the background task. */
  services: Services;
}

export function App({ adapters, services }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  useEffect(() => {
    void services.start();
    return createReminderReconciler(adapters, services).start();
  }, [adapters, services]);

  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <AdaptersProvider adapters={adapters}>
          <ServicesProvider services={services}>
            <AppearanceProvider>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </AppearanceProvider>
          </ServicesProvider>
        </AdaptersProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
