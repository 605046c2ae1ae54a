import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { CancelledBookingBanner } from '../components/booking/CancelledBookingBanner';
import { SEGMENT_MAP_HEIGHT, SegmentMap } from '../components/map/SegmentMap';
import { FlightDetails } from '../components/segmentDetail/FlightDetails';
import { GroundSegmentDetails } from '../components/segmentDetail/GroundSegmentDetails';
import { SegmentHeading } from '../components/segmentDetail/SegmentHeading';
import { MissingRecordScreen } from '../components/sync/MissingRecordScreen';
import { OfflineBanner } from '../components/sync/OfflineBanner';
import {
  Button,
  HeroHeader,
  IconButton,
  Screen,
  useContentStyle,
  useHeroScroll,
} from '../components/ui';
import { isFlightSegment, type Segment } from '../domain/models';
import { useIsBookingCancelled } from '../hooks/booking/useIsBookingCancelled';
import { useSegment } from '../hooks/useItinerary';
import { useOpenSegmentEditor } from '../hooks/useOpenSegmentEditor';
import { useSegmentDeletion } from '../hooks/useSegmentDeletion';
import { useSegmentTitle } from '../hooks/useSegmentTitle';
import type { ScreenProps } from '../navigation/params';
import { createStyles } from '../theme';

function SegmentDetail({ segment }: { segment: Segment }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const openSegmentEditor = useOpenSegmentEditor();
  const title = useSegmentTitle(segment);
  const isBookingCancelled = useIsBookingCancelled(segment);
  const confirmDeletion = useSegmentDeletion(segment);
  const { isSolid, scrollProps } = useHeroScroll(SEGMENT_MAP_HEIGHT);

  const editButton = (
    <IconButton
      variant="floating"
      icon="create-outline"
      label={t('common.edit')}
      onPress={() =>
        openSegmentEditor(segment.type, { tripId: segment.tripId, segmentId: segment.id })
      }
    />
  );

  return (
    <Screen header={<HeroHeader title={title} isSolid={isSolid} trailing={editButton} />}>
      <ScrollView {...scrollProps}>
        <SegmentMap segment={segment} />
        <View style={[contentStyle, styles.sheet]}>
          <SegmentHeading segment={segment} />
          <OfflineBanner />
          {isBookingCancelled && <CancelledBookingBanner />}
          {isFlightSegment(segment) ? (
            <FlightDetails segment={segment} />
          ) : (
            <GroundSegmentDetails segment={segment} />
          )}
          <Button
            variant="destructiveText"
            icon="trash-outline"
            label={t(`segmentDetail.delete.action.${segment.type}`)}
            onPress={confirmDeletion}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

export function SegmentDetailScreen({ route }: ScreenProps<'SegmentDetail'>): ReactNode {
  const segment = useSegment(route.params.segmentId);
  if (!segment) return <MissingRecordScreen recordType="segment" action="backToTrips" />;
  return <SegmentDetail segment={segment} />;
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  sheet: {
    marginTop: -radii.sheet,
    paddingTop: spacing.lg + spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
