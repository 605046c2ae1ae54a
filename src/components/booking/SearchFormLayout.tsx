import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Trip } from '../../domain/models';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { TripRow } from '../trips/TripRow';
import { Button, SectionHeader, useContentStyle } from '../ui';
import { BookingOfflineNotice } from './BookingNotices';

interface SearchFormLayoutProps {
  /** The trip from which the fields were prefilled. */
  sourceTrip: Trip | undefined;
  submitLabel: string;
  onSubmit: () => void;
  children: ReactNode;
}

export function SearchFormLayout({
  sourceTrip,
  submitLabel,
  onSubmit,
  children,
}: SearchFormLayoutProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useContentStyle()}>
      <BookingOfflineNotice />
      {children}
      <Button icon="search" label={submitLabel} isDisabled={!isOnline} onPress={onSubmit} />
      {sourceTrip && (
        <>
          <SectionHeader variant="overline" title={t('booking.form.nextTrip')} />
          <TripRow trip={sourceTrip} />
        </>
      )}
    </ScrollView>
  );
}
