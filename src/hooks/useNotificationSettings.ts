import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { NotificationSettings } from '../domain/models';
import { useAppRuntime } from '../stores/AppRuntimeProvider';

const QUERY_KEY = ['notificationSettings'];

export function useNotificationSettingsQuery(): UseQueryResult<NotificationSettings> {
  return useQuery({ queryKey: QUERY_KEY, queryFn: useAppRuntime().alerts.fetchSettings });
}

export interface NotificationSettingsForm {
  /** Undefined until loaded. A change shows at once, and is undone if saving it fails. */
  settings: NotificationSettings | undefined;
  loadError: Error | null;
  saveError: Error | null;
  reloadSettings: () => void;
  saveSettings: (settings: NotificationSettings) => void;
}

export function useNotificationSettings(): NotificationSettingsForm {
  const queryClient = useQueryClient();
  const query = useNotificationSettingsQuery();
  const mutation = useMutation({
    mutationFn: useAppRuntime().alerts.saveSettings,
    // Mutations of one scope run in order, so the last switch that was flipped wins.
    scope: { id: 'notificationSettings' },
    onMutate: () => queryClient.cancelQueries({ queryKey: QUERY_KEY }),
    onSuccess: (settings) => queryClient.setQueryData(QUERY_KEY, settings),
  });
  return {
    settings: mutation.isPending ? mutation.variables : query.data,
    loadError: query.error,
    saveError: mutation.error,
    reloadSettings: () => void query.refetch(),
    saveSettings: mutation.mutate,
  };
}
