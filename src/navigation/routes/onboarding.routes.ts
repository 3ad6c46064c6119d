import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type OnboardingRoutes = {
  SignIn: undefined;
  SignInCode: { email: string };
  BusinessSetup: undefined;
};

export type OnboardingScreenProps<Name extends keyof OnboardingRoutes> = NativeStackScreenProps<
  OnboardingRoutes,
  Name
>;
