import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listSegmentLocations } from '../../domain/map/segmentLocations';
import type { Segment } from '../../domain/models';
import { DetailRow, RowGroup } from '../ui';
import { AddressList } from './AddressList';
import { ScheduleCard } from './ScheduleCard';
import { SegmentActions } from './SegmentActions';

/** The fields of a hotel, car rental or taxi. */
export function GroundSegmentDetails({ segment }: { segment: Segment }): ReactNode {
  const { t } = useTranslation();
  const { bookingRef, notes } = segment;
  return (
    <>
      <AddressList locations={listSegmentLocations(segment)} />
      <SegmentActions segment={segment} />
      <ScheduleCard segment={segment} />
      <RowGroup>
        {!!bookingRef && (
          <DetailRow label={t('segmentDetail.bookingRef')} value={bookingRef} isCopyable />
        )}
        {!!notes && <DetailRow label={t('segmentDetail.notes')} value={notes} isMultiline />}
      </RowGroup>
    </>
  );
}
