import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import taxiArtwork from '../../../assets/activities/taxi.webp';
import { createStyles } from '../../theme';
import { Card, Text } from '../ui';

/** Takes the route map's position until both stops are chosen. */
export function TaxiIntroduction(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card padding="none" style={styles.card}>
      <Image
        source={taxiArtwork}
        accessibilityLabel=""
        contentPosition={{ top: '75%' }}
        style={styles.artwork}
      />
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {t('booking.form.taxiHint')}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { overflow: 'hidden' },
  artwork: { height: 126 },
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
