import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Coordinates } from '../../domain/map/geometry';
import type { Schemas, Trip } from '../../domain/models';
import { getTripCoordinates } from '../../domain/trips/destination';
import { useForecast, useLocalCurrency } from '../../hooks/useDestination';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/format/joinDetails';
import { createStyles } from '../../theme';
import { Card, Divider, Icon, IconButton, Skeleton, SkeletonGroup, Text } from '../ui';
import { WeatherIcon } from './WeatherIcon';

const DAY_INDEXES = [0, 1, 2, 3, 4];
const DAY_HEIGHT = 72;

function WeatherDay({ day }: { day: Schemas['DailyWeather'] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatTemperature } = useFormat();
  const weekday = formatDate(day.date, 'weekdayShort');
  const high = formatTemperature(day.highCelsius);
  const low = formatTemperature(day.lowCelsius);
  const accessibleName = t('destinations.weather.day', {
    weekday: formatDate(day.date, 'weekday'),
    condition: t(`destinations.weather.condition.${day.icon}`),
    high,
    low,
  });
  return (
    <View accessible role="img" aria-label={accessibleName} style={styles.day}>
      <Text variant="footnote" color="textSecondary">
        {weekday}
      </Text>
      <WeatherIcon icon={day.icon} />
      <View style={styles.temperatures}>
        <Text variant="footnoteStrong">{high}</Text>
        <Text variant="footnote" color="textSecondary">
          {low}
        </Text>
      </View>
    </View>
  );
}

/** The dates keep the next five weekdays from being read as those of a later trip. */
function ForecastCaption({ forecast }: { forecast: Schemas['Forecast'] }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const firstDay = forecast.items[0];
  const lastDay = forecast.items.at(-1);
  return (
    <Text variant="footnote" color="textSecondary">
      {joinDetails(
        firstDay && lastDay && formatDateRange(firstDay.date, lastDay.date),
        forecast.isSample ? t('destinations.sampleData') : null,
      )}
    </Text>
  );
}

function Forecast({ city, position }: { city: string; position: Coordinates }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: forecast, isPending, refetch } = useForecast(position);
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="label">
          {t('destinations.weather.title', { city })}
        </Text>
        {forecast && <ForecastCaption forecast={forecast} />}
      </View>
      {forecast && (
        <View style={styles.days}>
          {forecast.items.map((day) => (
            <WeatherDay key={day.date} day={day} />
          ))}
        </View>
      )}
      {isPending && (
        <SkeletonGroup style={styles.days}>
          {DAY_INDEXES.map((index) => (
            <Skeleton key={index} height={DAY_HEIGHT} style={styles.day} />
          ))}
        </SkeletonGroup>
      )}
      {!forecast && !isPending && (
        <View style={styles.notice}>
          <Icon name="cloud-offline-outline" color="textSecondary" />
          <Text color="textSecondary" style={styles.noticeText}>
            {t('destinations.weather.unavailable')}
          </Text>
          <IconButton
            variant="muted"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => refetch()}
          />
        </View>
      )}
    </>
  );
}

/** Five days of weather and the local currency. Renders nothing until the city is located. */
export function WeatherStrip({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const currency = useLocalCurrency(trip.destinationCountryCode);
  const position = getTripCoordinates(trip);
  if (!position) return null;
  return (
    <Card style={styles.card}>
      <Forecast city={trip.destinationCity} position={position} />
      {!!currency && (
        <>
          <Divider />
          <View style={styles.notice}>
            <Icon name="cash-outline" size={16} color="textSecondary" />
            <Text variant="caption" color="textSecondary" style={styles.noticeText}>
              {t('destinations.currency', { currency })}
            </Text>
          </View>
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  days: { flexDirection: 'row', gap: spacing.xs },
  day: { flex: 1, minHeight: DAY_HEIGHT, alignItems: 'center', gap: spacing.xxs },
  temperatures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  noticeText: { flex: 1 },
}));
