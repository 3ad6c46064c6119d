import type { SignInResponse } from '@foilio/domain/api/account';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BusinessSetupScreen } from '../screens/account/BusinessSetupScreen';
import { SignInCodeScreen } from '../screens/account/SignInCodeScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import type { OnboardingRoutes } from './routes/onboarding.routes';

const Stack = createNativeStackNavigator<OnboardingRoutes>();

/** `credentials` are those of an account that has not completed Business Setup. */
export function OnboardingNavigator({ credentials }: { credentials?: SignInResponse }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {credentials ? (
        <Stack.Screen name="BusinessSetup">
          {() => <BusinessSetupScreen credentials={credentials} />}
        </Stack.Screen>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
