import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getOfferDates, type OfferDetails } from '../../domain/booking/offers';
import type { Trip } from '../../domain/models';
import { isOutsideTripDates } from '../../domain/trips/tripDates';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/format/joinDetails';
import { createStyles } from '../../theme';
import { TripOptionRow } from '../trips/TripOptionRow';
import { FieldMessage, Icon, ListRow, Sheet, Text, Touchable } from '../ui';

interface TripPickerRowProps {
  details: OfferDetails;
  newTripTitle: string;
  trips: readonly Trip[];
  /** Undefined for a new trip. */
  selectedTrip: Trip | undefined;
  isDisabled: boolean;
  onSelect: (tripId: string | undefined) => void;
}

export function TripPickerRow({
  details,
  newTripTitle,
  trips,
  selectedTrip,
  isDisabled,
  onSelect,
}: TripPickerRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateRange } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { startDate, endDate } = getOfferDates(details);
  const label = t('booking.checkout.addToTrip');
  const value = selectedTrip?.title ?? t('booking.checkout.newTrip');
  const isOutsideTrip =
    selectedTrip && [startDate, endDate].some((date) => isOutsideTripDates(date, selectedTrip));

  function selectTrip(tripId: string | undefined): void {
    setIsOpen(false);
    onSelect(tripId);
  }

  return (
    <View>
      <Touchable
        aria-label={`${label}, ${value}`}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={styles.row}
      >
        <View style={styles.text}>
          <Text color="textSecondary">{label}</Text>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        </View>
        <Icon name="chevron-down" size={18} color="accent" />
      </Touchable>
      {isOutsideTrip && (
        <View style={styles.warning}>
          <FieldMessage
            warning={t('booking.checkout.outsideTrip', {
              dates: formatDateRange(selectedTrip.startDate, selectedTrip.endDate),
            })}
          />
        </View>
      )}
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={label}>
          {trips.map((trip) => (
            <TripOptionRow
              key={trip.id}
              trip={trip}
              isSelected={trip.id === selectedTrip?.id}
              onPress={() => selectTrip(trip.id)}
            />
          ))}
          <ListRow
            icon="add"
            title={t('booking.checkout.newTrip')}
            subtitle={joinDetails(newTripTitle, formatDateRange(startDate, endDate))}
            isSelected={!selectedTrip}
            onPress={() => selectTrip(undefined)}
          />
        </View>
      </Sheet>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  value: { flexShrink: 1 },
  warning: { paddingBottom: spacing.md },
}));
