import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OfferDetails } from '../../domain/booking/offers';
import { useOfferText } from '../../hooks/booking/useOfferText';
import { createStyles } from '../../theme';
import { SegmentTypeIcon } from '../segments/SegmentTypeIcon';
import { Text } from '../ui';

/** The first row of a card about an offer or a booking. */
export function OfferHeading({ details }: { details: OfferDetails }): ReactNode {
  const styles = useStyles();
  const { title, subtitle } = useOfferText(details);
  return (
    <View style={styles.row}>
      <SegmentTypeIcon type={details.kind} />
      <View style={styles.text}>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
}));
