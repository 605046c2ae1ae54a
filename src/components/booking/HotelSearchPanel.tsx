import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_TRAVELLER_COUNT, type HotelSearch } from '../../domain/booking/offers';
import { countDaysBetween } from '../../domain/time';
import { useHotelSearchForm } from '../../hooks/booking/useHotelSearchForm';
import { useNextTrip } from '../../hooks/booking/useNextTrip';
import { useToday } from '../../hooks/useNow';
import { CityField } from '../search/CityField';
import { DateRangeField, Stepper } from '../ui';
import { OfferResults } from './OfferResults';
import { SearchFormLayout } from './SearchFormLayout';

/** A hidden panel keeps its form and its search. */
export function HotelSearchPanel({ isVisible }: { isVisible: boolean }): ReactNode {
  const { t } = useTranslation();
  const nextTrip = useNextTrip();
  const today = useToday();
  const { control, handleSubmit } = useHotelSearchForm();
  const city = useController({ control, name: 'city' });
  const dates = useController({ control, name: 'dates' });
  const guestCount = useController({ control, name: 'guestCount' }).field;
  const [search, setSearch] = useState<HotelSearch | null>(null);
  const stay = dates.field.value;

  if (!isVisible) return null;
  if (search) return <OfferResults search={search} onEditSearch={() => setSearch(null)} />;
  return (
    <SearchFormLayout
      sourceTrip={nextTrip}
      submitLabel={t('booking.form.searchHotels')}
      onSubmit={handleSubmit(setSearch)}
    >
      <CityField
        requiresMatch
        label={t('booking.form.city')}
        value={city.field.value}
        error={city.fieldState.error?.message}
        onChange={city.field.onChange}
      />
      <DateRangeField
        label={t('booking.form.stay')}
        value={stay}
        detail={
          stay && t('trips.nights', { count: countDaysBetween(stay.startDate, stay.endDate) })
        }
        minDate={today}
        error={dates.fieldState.error?.message}
        onChange={dates.field.onChange}
      />
      <Stepper
        label={t('booking.form.guests')}
        min={1}
        max={MAX_TRAVELLER_COUNT}
        value={guestCount.value}
        onChange={guestCount.onChange}
      />
    </SearchFormLayout>
  );
}
