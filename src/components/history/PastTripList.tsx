import { memo, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import {
  calculateTotals,
  groupByYear,
  type PastTrip,
  type YearGroup,
} from '../../domain/history/travelHistory';
import { searchPastTrips } from '../../domain/history/tripSearch';
import { countDaysBetween } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/format/joinDetails';
import { spacing } from '../../theme';
import { OfflineBanner } from '../sync/OfflineBanner';
import { TripRow } from '../trips/TripRow';
import { EmptyState, SearchField, SectionHeader, Text, useContentStyle } from '../ui';
import { TravelSummaryCard } from './TravelSummaryCard';

function YearHeader({ year, pastTrips }: YearGroup): ReactNode {
  const { t } = useTranslation();
  const { tripCount, flightCount } = calculateTotals(pastTrips);
  const detail = joinDetails(
    t('history.tripCount', { count: tripCount }),
    flightCount > 0 && t('history.flightCount', { count: flightCount }),
  );
  return <SectionHeader title={String(year)} detail={detail} />;
}

const PastTripRow = memo(function PastTripRow({ trip, flights }: PastTrip): ReactNode {
  const { t } = useTranslation();
  const nightCount = countDaysBetween(trip.startDate, trip.endDate);
  return (
    <TripRow trip={trip} includeYear={false}>
      <Text variant="caption" weight={500}>
        {joinDetails(
          flights.length > 0 && t('history.flightCount', { count: flights.length }),
          nightCount > 0 ? t('trips.nights', { count: nightCount }) : t('history.dayTrip'),
        )}
      </Text>
    </TripRow>
  );
});

interface PastTripListProps {
  pastTrips: readonly PastTrip[];
  /** Shows the search field in place of the map and totals. */
  isSearching: boolean;
}

export function PastTripList({ pastTrips, isSearching }: PastTripListProps): ReactNode {
  const { t } = useTranslation();
  const { formatCountry } = useFormat();
  const contentStyle = useContentStyle();
  const [query, setQuery] = useState('');
  const rows = useMemo(
    () =>
      groupByYear(searchPastTrips(pastTrips, query, formatCountry)).flatMap((group) => [
        group,
        ...group.pastTrips,
      ]),
    [pastTrips, query, formatCountry],
  );
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.container}>
      <FlatList
        data={rows}
        keyExtractor={(row) => ('year' in row ? String(row.year) : row.trip.id)}
        renderItem={({ item }) =>
          'year' in item ? <YearHeader {...item} /> : <PastTripRow {...item} />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner />
            {isSearching ? (
              <SearchField
                autoFocus
                label={t('history.searchField')}
                value={query}
                onChangeText={setQuery}
              />
            ) : (
              <TravelSummaryCard pastTrips={pastTrips} />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            isCompact
            artwork="noResults"
            title={t('history.noResults.title')}
            message={t('history.noResults.message')}
          />
        }
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, header: { gap: spacing.md } });
