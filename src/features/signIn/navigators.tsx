import type {ReactElement} from 'react';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {EnterCodeScreen} from './screens/EnterCodeScreen';
import {OnboardingScreen} from './screens/OnboardingScreen';
import {WelcomeScreen} from './screens/WelcomeScreen';
import type {SignInRoutes} from './signInRoutes';

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignInNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
    </Stack.Navigator>
  );
}

export function OnboardingNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
    </Stack.Navigator>
  );
}
