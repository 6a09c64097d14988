import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CataloguePage } from '@/presentation/catalogue/pages/catalogue_page';
import { FamilyPage } from '@/presentation/family/pages/family_page';
import { HomePage } from '@/presentation/home/pages/home_page';
import type { TabRoutes } from '@/presentation/navigation/route_types';
import { useReminderTaps } from '@/presentation/reminders/hooks/use_reminder_taps';
import { useAccountLanguage } from '@/presentation/settings/hooks/use_account_language';
import { SettingsPage } from '@/presentation/settings/pages/settings_page';

import { TabBar } from './tab_bar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  useReminderTaps();
  useAccountLanguage();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomePage} />
      <Tabs.Screen name="Catalogue" component={CataloguePage} />
      <Tabs.Screen name="Family" component={FamilyPage} />
      <Tabs.Screen name="Settings" component={SettingsPage} />
    </Tabs.Navigator>
  );
}
