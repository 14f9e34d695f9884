import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AccountDetailsScreen } from '@/screens/onboarding/AccountDetails.screen';
import { ChooseRoleScreen } from '@/screens/onboarding/ChooseRole.screen';
import { RegisterScreen } from '@/screens/onboarding/Register.screen';
import { SignInScreen } from '@/screens/onboarding/SignIn.screen';
import { WelcomeScreen } from '@/screens/onboarding/Welcome.screen';
import type { SignedOutRoutes } from './routes';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOutNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="ChooseRole" component={ChooseRoleScreen} />
      <Stack.Screen name="AccountDetails" component={AccountDetailsScreen} />
    </Stack.Navigator>
  );
}
