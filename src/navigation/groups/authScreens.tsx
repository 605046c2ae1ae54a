import { Stack } from '../stack';

export type AuthParamList = {
  Welcome: undefined;
};

export const authScreens = <Stack.Group>{null}</Stack.Group>;
