import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { EnterCodeScreen } from '../features/accounts/EnterCodeScreen';
import { RequestCodeScreen } from '../features/accounts/RequestCodeScreen';
import { ResetPasswordScreen } from '../features/accounts/ResetPasswordScreen';
import type { AccountRoutes } from '../features/accounts/routes';
import { ServerScreen } from '../features/accounts/ServerScreen';
import { SignInScreen } from '../features/accounts/SignInScreen';
import { SignUpScreen } from '../features/accounts/SignUpScreen';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<AccountRoutes>();

export function SignedOut(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
        <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="Server" component={ServerScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
