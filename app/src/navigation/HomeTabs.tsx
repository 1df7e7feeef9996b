import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ConversationListScreen } from '../screens/chat/ConversationListScreen';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { OwnProfileScreen } from '../screens/profile/OwnProfileScreen';
import { ActivityTab } from './ActivityTab';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function HomeTabs() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Activity" component={ActivityTab} />
      <Tabs.Screen name="Messages" component={ConversationListScreen} />
      <Tabs.Screen name="Profile" component={OwnProfileScreen} />
    </Tabs.Navigator>
  );
}
