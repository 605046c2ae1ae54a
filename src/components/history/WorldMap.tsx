import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { collectCountryCodes, type PastTrip } from '../../domain/history/travelHistory';
import { createWorldMapPaths, WORLD_MAP_SIZE } from '../../domain/history/worldMap';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../theme';

const { width, height } = WORLD_MAP_SIZE;

/** The visited countries and the flown routes, drawn from bundled outlines so it works offline. */
export function WorldMap({ pastTrips }: { pastTrips: readonly PastTrip[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCountry } = useFormat();
  const paths = useMemo(() => createWorldMapPaths(pastTrips), [pastTrips]);
  const countries = [...collectCountryCodes(pastTrips)].map(formatCountry).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={countries ? t('history.map', { countries }) : t('history.blankMap')}
      style={styles.map}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path d={paths.land} fill={colors.border} stroke={colors.surface} strokeWidth={0.25} />
        <Path d={paths.visitedCountries} fill={colors.mapVisited} />
        <Path d={paths.flights} fill="none" stroke={colors.accent} strokeWidth={1} />
        <Path d={paths.destinations} fill={colors.accent} stroke={colors.surface} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ map: { aspectRatio: width / height } });
