import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createExpoAdapters } from '@/adapters/expo/expo_adapters';
import { App } from '@/app/app';
import { createServices } from '@/store/services';

const adapters = createExpoAdapters();
const services = createServices(adapters);

registerRootComponent(() => createElement(App, { adapters, services }));
