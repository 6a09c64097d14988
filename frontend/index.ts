import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createExpoAdapters } from '@/adapters/expo/expo_adapters';
import { App } from '@/app/app';
import { refreshReminders } from '@/app/reminders';
import { createServices } from '@/store/services';

const adapters = createExpoAdapters();
const services = createServices(adapters);

// A background launch mounts no React tree, so the task is defined at module scope.
adapters.backgroundRefresh.defineTask(() => refreshReminders(adapters, services));

registerRootComponent(() => createElement(App, { adapters, services }));
