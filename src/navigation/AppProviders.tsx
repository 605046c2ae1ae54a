import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';

import { UiProvider } from '../components/ui';
import { CrashScreen } from '../components/ui/CrashScreen';
import { useSettings } from '../hooks/useSettings';
import { i18n } from '../i18n/i18n';
import { PlatformContext } from '../platform/PlatformContext';
import type { PlatformServices } from '../platform/services';
import type { AppRuntime } from '../stores/appRuntime';
import { AppRuntimeProvider } from '../stores/AppRuntimeProvider';
import { ThemeProvider } from '../theme';

export interface AppServices {
  runtime: AppRuntime;
  platform: PlatformServices;
}

function ThemedUi({ children }: { children: ReactNode }): ReactNode {
  const appearance = useSettings((settings) => settings.appearance);
  return (
    <ThemeProvider appearance={appearance}>
      <UiProvider>
        <ErrorBoundary FallbackComponent={CrashScreen} onError={() => hideSplashScreen()}>
          {children}
        </ErrorBoundary>
      </UiProvider>
    </ThemeProvider>
  );
}

export function AppProviders({
  runtime,
  platform,
  children,
}: AppServices & { children: ReactNode }): ReactNode {
  return (
    <PlatformContext value={platform}>
      <AppRuntimeProvider runtime={runtime}>
        <I18nextProvider i18n={i18n}>
          <ThemedUi>{children}</ThemedUi>
        </I18nextProvider>
      </AppRuntimeProvider>
    </PlatformContext>
  );
}
