import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import errorMessages from '../i18n/locales/en/errors.json';
import { isApiError } from '../services/api/ApiError';
import { StorageFullError } from '../services/storage';

type KnownCode = keyof typeof errorMessages;

function isKnownCode(code: string): code is KnownCode {
  return Object.hasOwn(errorMessages, code);
}

export function translateErrorCode(
  t: TFunction,
  code: string,
  fallbackCode: KnownCode = 'unknown',
): string {
  return t(`errors.${isKnownCode(code) ? code : fallbackCode}`);
}

function getErrorCode(error: unknown): string {
  if (error instanceof StorageFullError) return 'storage_full';
  if (!isApiError(error)) return 'unknown';
  return error.status >= 500 && !isKnownCode(error.code) ? 'internal_error' : error.code;
}

/** Returns a function that translates any error by its code in errors.json. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => translateErrorCode(t, getErrorCode(error)), [t]);
}
