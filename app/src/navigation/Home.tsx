import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Calculator from 'lucide-react-native/icons/calculator';
import LibraryBig from 'lucide-react-native/icons/library-big';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquareRadical from 'lucide-react-native/icons/square-radical';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useUnreadMessages } from '../features/rooms/useUnreadMessages';
import { TabBar } from '../ui/TabBar';
import type { TabName } from './routes';
import { tabScreens } from './screens';

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

const TABS = [
  { name: 'Questions', icon: SquareRadical },
  { name: 'Courses', icon: LibraryBig },
  { name: 'Messages', icon: MessagesSquare },
  { name: 'Devices', icon: Calculator },
  { name: 'Profile', icon: UserRound },
] as const;

export function Home(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <HomeTabBar {...props} />}
    >
      {TABS.map(({ name }) => {
        const component = tabScreens[name];
        return component && <Tabs.Screen key={name} name={name} component={component} />;
      })}
    </Tabs.Navigator>
  );
}

function HomeTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const unread = useUnreadMessages();
  return (
    <TabBar
      tabs={TABS.map((tab) => (tab.name === 'Messages' ? { ...tab, unread } : tab))}
      current={state.routeNames[state.index]}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}
