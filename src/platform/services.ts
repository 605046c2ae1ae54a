/** What differs between the phone, the preview and tests. The entry point passes it to App. */
export interface PlatformServices {
  apiUrl: string;
}
