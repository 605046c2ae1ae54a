import { useStore } from 'zustand';

import { useAppRuntime } from '../stores/AppRuntimeProvider';
import type { SessionActions, SessionState } from '../stores/sessionStore';

export function useSession(): SessionState & SessionActions {
  const { store, actions } = useAppRuntime().session;
  return { ...useStore(store), ...actions };
}
