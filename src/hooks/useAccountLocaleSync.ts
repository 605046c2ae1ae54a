import { useEffect } from 'react';

import { useLocale } from '../i18n/useLocale';
import { useSession } from './useSession';
import { useIsOnline } from './useSyncStatus';

/** Keeps User.locale, in which the server writes e-mails, equal to the app's language. */
export function useAccountLocaleSync(): void {
  const { user, updateUser } = useSession();
  const { language } = useLocale();
  const isOnline = useIsOnline();
  const isOutdated = user !== null && user.locale !== language;

  useEffect(() => {
    // A failed update is repeated on the next reconnection or launch.
    if (isOutdated && isOnline) updateUser({ locale: language }).catch(() => undefined);
  }, [isOutdated, isOnline, language, updateUser]);
}
