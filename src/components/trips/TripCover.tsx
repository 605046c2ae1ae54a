import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import alpine from '../../../assets/covers/alpine.webp';
import andes from '../../../assets/covers/andes.webp';
import coast from '../../../assets/covers/coast.webp';
import desert from '../../../assets/covers/desert.webp';
import eastAsia from '../../../assets/covers/east-asia.webp';
import mediterranean from '../../../assets/covers/mediterranean.webp';
import metropolis from '../../../assets/covers/metropolis.webp';
import nordic from '../../../assets/covers/nordic.webp';
import oldTown from '../../../assets/covers/old-town.webp';
import savanna from '../../../assets/covers/savanna.webp';
import southAsia from '../../../assets/covers/south-asia.webp';
import tropical from '../../../assets/covers/tropical.webp';
import { chooseCover, type CoverName, type CoverSource } from '../../domain/trips/covers';
import { createStyles } from '../../theme';

const COVER_IMAGES: Record<CoverName, typeof coast> = {
  alpine,
  andes,
  coast,
  desert,
  'east-asia': eastAsia,
  mediterranean,
  metropolis,
  nordic,
  'old-town': oldTown,
  savanna,
  'south-asia': southAsia,
  tropical,
};

interface TripCoverProps {
  trip: CoverSource;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function TripCover({ trip, style, children }: TripCoverProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cover, style]}>
      <Image
        source={COVER_IMAGES[chooseCover(trip)]}
        accessibilityLabel=""
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: { overflow: 'hidden', backgroundColor: colors.welcomeBackground },
}));
