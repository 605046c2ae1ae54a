import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, type ReactNode } from 'react';

import type { AppRuntime } from './appRuntime';

const AppRuntimeContext = createContext<AppRuntime | null>(null);

interface AppRuntimeProviderProps {
  runtime: AppRuntime;
  children: ReactNode;
}

export function AppRuntimeProvider({ runtime, children }: AppRuntimeProviderProps): ReactNode {
  useEffect(() => runtime.start(), [runtime]);
  return (
    <AppRuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </AppRuntimeContext>
  );
}

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime requires an AppRuntimeProvider ancestor.');
  return runtime;
}
