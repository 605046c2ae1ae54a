export interface PreviewSettings {
  apiUrl: string;
  /** "unavailable" acts as a build without a Maps key; "timeout" as a map that never loads. */
  mapState: 'available' | 'unavailable' | 'timeout';
  notificationPermission: 'undetermined' | 'granted' | 'denied';
  /** The answer that the user gives when the app requests notification permission. */
  notificationPermissionAnswer: 'granted' | 'denied';
}

declare global {
  /** Overrides that an end-to-end test sets before the page loads. */
  var previewSettingOverrides: Partial<PreviewSettings> | undefined;
}

export const previewSettings: PreviewSettings = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000',
  mapState: 'available',
  notificationPermission: 'granted',
  notificationPermissionAnswer: 'granted',
  ...globalThis.previewSettingOverrides,
};
