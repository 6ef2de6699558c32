import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { usePinNotices } from '../features/devices/usePinNotices';
import { useExplanationNotices } from '../features/explanations/useExplanationNotices';
import { useRoomNotices } from '../features/rooms/useRoomNotices';
import { useAccount, usePlatform } from '../session/contexts';
import { Home } from './Home';
import type { RouteList } from './routes';
import { stackScreens } from './screens';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<Record<string, { id?: string } | undefined>>();

const NOTICE_ROUTES = { question: 'Question', room: 'Room', device: 'Device' } as const;

export function SignedIn(): ReactElement {
  const { notifications } = usePlatform();
  const { sync } = useAccount();
  const navigation = useNavigationContainerRef<RouteList>();
  useExplanationNotices(navigation);
  useRoomNotices(navigation);
  usePinNotices();

  useEffect(
    () => notifications.onPress(({ kind, id }) => navigation.navigate(NOTICE_ROUTES[kind], { id })),
    [notifications, navigation],
  );

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') sync.soon();
    });
    return () => listener.remove();
  }, [sync]);

  return (
    <NavigationContainer ref={navigation} theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={Home} />
        {Object.entries(stackScreens).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            // Another record gets a screen of its own, so it inherits no draft or revealed answer.
            getId={({ params }) => params?.id}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
