import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';

import {ArticlesScreen} from '../screens/articles/ArticlesScreen';
import {ExploreScreen} from '../screens/explore/ExploreScreen';
import {FeedScreen} from '../screens/feed/FeedScreen';
import {MeScreen} from '../screens/me/MeScreen';
import {WorksScreen} from '../screens/works/WorksScreen';
import {TabBar} from './TabBar';
import type {TabParamList} from './types';
import {useNotificationRouting} from './useNotificationRouting';
import {useOnboardingRedirect} from './useOnboardingRedirect';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export const TabNavigator = () => {
  useOnboardingRedirect();
  useNotificationRouting();

  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{headerShown: false}}
      tabBar={renderTabBar}>
      <Tab.Screen name="Works" component={WorksScreen} />
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Articles" component={ArticlesScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
};
