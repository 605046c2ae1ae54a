import { createStackNavigator } from '@react-navigation/stack';

import type { RootParamList } from './params';

export const Stack = createStackNavigator<RootParamList>();
