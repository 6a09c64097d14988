import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CataloguePage } from '@/presentation/catalogue/pages/catalogue_page';
import { FamilyPage } from '@/presentation/family/pages/family_page';
import { HomePage } from '@/presentation/home/pages/home_page';
import type { TabRoutes } from '@/presentation/navigation/route_types';

import { TabBar } from './tab_bar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomePage} />
      <Tabs.Screen name="Catalogue" component={CataloguePage} />
      <Tabs.Screen name="Family" component={FamilyPage} />
    </Tabs.Navigator>
  );
}
