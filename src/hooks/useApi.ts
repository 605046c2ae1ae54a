import type { ApiClient } from '../services/api/apiClient';
import { useAppRuntime } from '../stores/AppRuntimeProvider';

export function useApi(): ApiClient {
  return useAppRuntime().api;
}
