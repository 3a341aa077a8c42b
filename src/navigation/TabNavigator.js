import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import { ListScreen } from '../screens/list/ListScreen.js';
import { ScanScreen } from '../screens/scan/ScanScreen.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { StoresScreen } from '../screens/stores/StoresScreen.js';
import { selectInitialTab } from '../store/locationSlice.js';
import { TabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

export function TabNavigator() {
  const initialTab = useSelector(selectInitialTab);
  return (
    <Tabs.Navigator
      initialRouteName={initialTab}
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="List" component={ListScreen} />
      <Tabs.Screen name="Stores" component={StoresScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
