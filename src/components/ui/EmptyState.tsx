import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import bookingConfirmed from '../../../assets/states/booking-confirmed.webp';
import error from '../../../assets/states/error.webp';
import noHistory from '../../../assets/states/no-history.webp';
import noItems from '../../../assets/states/no-items.webp';
import noResults from '../../../assets/states/no-results.webp';
import noTrips from '../../../assets/states/no-trips.webp';
import offline from '../../../assets/states/offline.webp';
import { createStyles } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

const ARTWORK = { bookingConfirmed, error, noHistory, noItems, noResults, noTrips, offline };

interface EmptyStateProps {
  artwork: keyof typeof ARTWORK;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Smaller artwork, for a state that shares the screen with other content. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An illustrated empty, offline, error or confirmation state, centred in the free space. */
export function EmptyState({
  artwork,
  title,
  message,
  action,
  secondaryAction,
  isCompact,
  style,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.state, style]}>
      <Image
        source={ARTWORK[artwork]}
        accessibilityLabel=""
        contentFit="contain"
        style={isCompact ? styles.compactArtwork : styles.artwork}
      />
      <Text role="heading" variant="heading" align="center" textBreakStrategy="balanced">
        {title}
      </Text>
      {!!message && (
        <Text
          color="textSecondary"
          align="center"
          textBreakStrategy="balanced"
          style={styles.message}
        >
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  artwork: { width: 256, height: 192 },
  compactArtwork: { width: 168, height: 126 },
  message: { maxWidth: 310 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl + spacing.xs },
}));
