import { SignInCodeScreen } from '../../screens/SignInCodeScreen';
import { SignInEmailScreen } from '../../screens/SignInEmailScreen';
import { WelcomeScreen } from '../../screens/WelcomeScreen';
import { Stack } from '../stack';

export type AuthParamList = {
  Welcome: undefined;
  SignInEmail: undefined;
  SignInCode: { email: string };
};

export const authScreens = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </Stack.Group>
);
