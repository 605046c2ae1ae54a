import type { TFunction } from 'i18next';

import type { Locale } from '../locale';

const METERS_PER_KILOMETER = 1000;
const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const MIN_MILES = 0.1;

export interface MeasurementFormats {
  formatNumber: (value: number) => string;
  /** "600 m" or "7.4 km"; "300 ft" or "4.6 mi" where the device uses miles. */
  formatDistance: (meters: number) => string;
  /** "24°", in the device's temperature unit. */
  formatTemperature: (celsius: number) => string;
}

export function createMeasurementFormats(locale: Locale, t: TFunction): MeasurementFormats {
  const numberFormatter = new Intl.NumberFormat(locale.formatLocale, { maximumFractionDigits: 1 });
  const formatNumber = (value: number) => numberFormatter.format(value);
  const formatLargeUnit = (value: number) => formatNumber(value < 10 ? value : Math.round(value));

  const formatDistance = (meters: number): string => {
    if (locale.usesMiles) {
      const miles = meters / METERS_PER_MILE;
      return miles < MIN_MILES
        ? t('format.distance.feet', { value: formatNumber(roundToTens(meters / METERS_PER_FOOT)) })
        : t('format.distance.miles', { value: formatLargeUnit(miles) });
    }
    return roundToTens(meters) < METERS_PER_KILOMETER
      ? t('format.distance.meters', { value: formatNumber(roundToTens(meters)) })
      : t('format.distance.kilometers', { value: formatLargeUnit(meters / METERS_PER_KILOMETER) });
  };

  const formatTemperature = (celsius: number): string => {
    const degrees = Math.round(locale.usesFahrenheit ? celsius * 1.8 + 32 : celsius);
    return `${degrees < 0 ? '−' : ''}${Math.abs(degrees)}°`;
  };

  return { formatNumber, formatDistance, formatTemperature };
}

function roundToTens(value: number): number {
  return Math.round(value / 10) * 10;
}
