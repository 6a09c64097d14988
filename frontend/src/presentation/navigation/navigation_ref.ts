import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootRoutes } from './route_types';

/** Navigates from outside a page, as a tapped notification does. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();
