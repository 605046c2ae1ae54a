import type { ReactNode } from 'react';

import type { Trip } from '../../domain/models';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/format/joinDetails';
import { ListRow } from '../ui';

interface TripOptionRowProps {
  trip: Trip;
  isSelected?: boolean;
  onPress: () => void;
}

/** A trip in a sheet that asks the user to choose one. */
export function TripOptionRow({ trip, ...rowProps }: TripOptionRowProps): ReactNode {
  const { formatDateRange } = useFormat();
  return (
    <ListRow
      icon="briefcase"
      tone="neutral"
      title={trip.title}
      subtitle={joinDetails(trip.destinationCity, formatDateRange(trip.startDate, trip.endDate))}
      {...rowProps}
    />
  );
}
