import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Segment } from '../../domain/models';
import { createStyles } from '../../theme';
import { Touchable } from '../ui';
import { TimelineNote } from './TimelineNote';

/** The hotel of the days between its check-in and check-out. */
export const StayRow = memo(function StayRow({ segment }: { segment: Segment }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('SegmentDetail', { segmentId: segment.id })}
      style={styles.row}
    >
      <TimelineNote icon="moon-outline" text={t('trips.timeline.stay', { hotel: segment.title })} />
    </Touchable>
  );
});

const useStyles = createStyles(({ spacing, sizes }) => ({
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginHorizontal: spacing.gutter,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
}));
