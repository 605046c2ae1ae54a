import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootParamList } from './params';

export const navigationRef = createNavigationContainerRef<RootParamList>();
