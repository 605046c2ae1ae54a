import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useIsOnline } from '../../hooks/useSyncStatus';
import { Button, useContentStyle } from '../ui';
import { BookingOfflineNotice } from './BookingNotices';

interface SearchFormLayoutProps {
  submitLabel: string;
  onSubmit: () => void;
  children: ReactNode;
}

export function SearchFormLayout({
  submitLabel,
  onSubmit,
  children,
}: SearchFormLayoutProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <ScrollView contentContainerStyle={useContentStyle()}>
      <BookingOfflineNotice />
      {children}
      <Button icon="search" label={submitLabel} isDisabled={!isOnline} onPress={onSubmit} />
    </ScrollView>
  );
}
