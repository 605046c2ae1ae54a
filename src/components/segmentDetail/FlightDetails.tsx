import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isCancelledFlight } from '../../domain/flights/flightPhase';
import { listSegmentLocations } from '../../domain/map/segmentLocations';
import type { FlightSegment } from '../../domain/models';
import { getLocalDate } from '../../domain/time';
import { Button, DetailRow, RowGroup, SectionHeader } from '../ui';
import { AddressList } from './AddressList';
import { FlightBoard } from './FlightBoard';
import { FlightStatusBanner } from './FlightStatusBanner';
import { FlightUpdateList } from './FlightUpdateList';
import { SegmentActions } from './SegmentActions';

export function FlightDetails({ segment }: { segment: FlightSegment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { flight, bookingRef, notes } = segment;

  function openFlightSearch(): void {
    const flightSearch = {
      originIata: flight.depIata,
      destinationIata: flight.arrIata,
      departureDate: getLocalDate(segment.startAt),
    };
    navigation.navigate('Tabs', { screen: 'Book', params: { flightSearch } }, { pop: true });
  }

  return (
    <>
      <FlightStatusBanner segment={segment} />
      <FlightBoard segment={segment} />
      {isCancelledFlight(segment) && (
        <Button icon="search" label={t('segmentDetail.findFlight')} onPress={openFlightSearch} />
      )}
      <SegmentActions segment={segment} />
      <RowGroup>
        {!!bookingRef && (
          <DetailRow label={t('segmentDetail.bookingRef')} value={bookingRef} isCopyable />
        )}
        {!!flight.mealPref && <DetailRow label={t('segmentDetail.meal')} value={flight.mealPref} />}
        <DetailRow
          label={t('flights.waitlisted')}
          value={flight.waitlisted ? t('common.yes') : t('common.no')}
        />
        {!!notes && <DetailRow label={t('segmentDetail.notes')} value={notes} isMultiline />}
      </RowGroup>
      <FlightUpdateList segment={segment} />
      <SectionHeader variant="subheading" title={t('segmentDetail.airports')} />
      <AddressList locations={listSegmentLocations(segment)} />
    </>
  );
}
