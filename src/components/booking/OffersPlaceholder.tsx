import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingKind, OfferList } from '../../domain/booking/offers';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { isApiError } from '../../services/api/ApiError';
import { EmptyState, ErrorState } from '../ui';
import { OfferSkeletons } from './OfferSkeletons';

interface OffersPlaceholderProps {
  kind: BookingKind;
  query: UseQueryResult<OfferList>;
  onEditSearch?: () => void;
}

/** Stands in for the results while they are offline, loading, failed or empty. */
export function OffersPlaceholder({
  kind,
  query,
  onEditSearch,
}: OffersPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const editAction = onEditSearch && { label: t('booking.changeSearch'), onPress: onEditSearch };

  if (!useIsOnline()) {
    const text = { title: t('booking.offline.title'), message: t('booking.offline.message') };
    return <EmptyState isCompact artwork="offline" {...text} />;
  }
  if (query.isPending || query.isFetching) return <OfferSkeletons kind={kind} />;

  const hasDatePassed =
    isApiError(query.error) && Object.values(query.error.fields).includes('in_past');
  if (query.isError && !hasDatePassed) {
    return (
      <ErrorState
        isCompact
        title={t('booking.searchFailed')}
        message={getErrorMessage(query.error)}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return (
    <EmptyState
      isCompact
      artwork="noResults"
      title={t(`booking.empty.${kind}.title`)}
      message={hasDatePassed ? t('booking.errors.datePassed') : t(`booking.empty.${kind}.message`)}
      action={editAction}
    />
  );
}
