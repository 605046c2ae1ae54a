import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '../src/platform/tokenStorage/TokenStorage';

const PREVIEW_TOKEN_KEY = 'preview:sessionToken';

/** A browser has no keychain, so the preview and tests keep the token in AsyncStorage. */
export const previewTokenStorage: TokenStorage = {
  readToken: () => AsyncStorage.getItem(PREVIEW_TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(PREVIEW_TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(PREVIEW_TOKEN_KEY),
};
