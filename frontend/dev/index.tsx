import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { App } from '@/app/app';
import { createServices } from '@/store/services';

import { createBrowserAdapters } from './adapters/browser_adapters';
import { registerFallbackFonts } from './fallback_fonts';

const adapters = createBrowserAdapters();
const services = createServices(adapters);

/** react-native-web takes the layout direction from a `dir` prop, which React Native's types lack. */
const directionProps = { dir: adapters.layoutDirection.getDirection() };

function Preview(): ReactElement {
  return (
    <View {...directionProps} style={{ flex: 1 }}>
      <App adapters={adapters} services={services} />
    </View>
  );
}

registerFallbackFonts();
registerRootComponent(Preview);
