import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import { AppProviders, type AppServices } from './src/navigation/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import { fonts } from './src/theme/fonts';

export function App(services: AppServices): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  return (
    <AppProviders {...services}>{(areFontsLoaded || fontError) && <RootNavigator />}</AppProviders>
  );
}
