import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { splitAddress, type SegmentLocation } from '../../domain/map/segmentLocations';
import { createStyles } from '../../theme';
import { SegmentTypeIcon } from '../segments/SegmentTypeIcon';
import { Card, Text } from '../ui';

interface DriverAddressCardProps {
  location: SegmentLocation;
  /** The address, or the coordinates of a pin that has none. */
  address: string;
  /** The request in the driver's language, if that is known. */
  localPhrase: string | null;
}

export function DriverAddressCard({
  location,
  address,
  localPhrase,
}: DriverAddressCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { segment, endpoint } = location;
  const { flight } = segment;
  const userPhrase = t('map.addressCard.request');

  function getLines(): { name: string | null; headline: string; detail: string | null } {
    if (flight && endpoint === 'end') {
      return { name: flight.arrIata, headline: address, detail: null };
    }
    if (flight) {
      const { depIata, terminal } = flight;
      const detail = terminal && t('map.addressCard.terminal', { terminal });
      return { name: depIata, headline: address, detail };
    }
    const name = segment.type === 'taxi' ? null : segment.title;
    if (!location.address) return { name, headline: address, detail: null };
    const { firstLine, secondLine } = splitAddress(address);
    // A non-breaking space keeps the house number from wrapping alone.
    return { name, headline: firstLine.replace(/ (?=\d\S*$)/, '\u00A0'), detail: secondLine };
  }
  const { name, headline, detail } = getLines();

  return (
    <Card padding="none" style={styles.card}>
      <View style={styles.request}>
        <Text variant="heading" color="onAccent">
          {localPhrase ?? userPhrase}
        </Text>
        {localPhrase !== null && localPhrase !== userPhrase && (
          <Text variant="caption" color="onAccent">
            {userPhrase}
          </Text>
        )}
      </View>
      <View style={styles.address}>
        <SegmentTypeIcon type={segment.type} size={56} />
        {!!name && (
          <Text variant="title" color={segment.type}>
            {name}
          </Text>
        )}
        {/* Already large: scaling it further would break street names in the middle. */}
        <Text variant="display" maxFontSizeMultiplier={1}>
          {headline}
        </Text>
        {!!detail && (
          <Text variant="title" weight={500}>
            {detail}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  card: { flexGrow: 1, borderRadius: radii.featuredCard },
  request: {
    gap: spacing.xs,
    padding: spacing.xl,
    borderTopLeftRadius: radii.featuredCard,
    borderTopRightRadius: radii.featuredCard,
    backgroundColor: colors.accent,
  },
  address: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
}));
