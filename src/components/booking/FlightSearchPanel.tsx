import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlightSearch } from '../../domain/booking/offers';
import {
  useFlightSearchForm,
  type FlightSearchRequest,
} from '../../hooks/booking/useFlightSearchForm';
import { useNextTrip } from '../../hooks/booking/useNextTrip';
import { FlightSearchFields } from './FlightSearchFields';
import { OfferResults } from './OfferResults';
import { SearchFormLayout } from './SearchFormLayout';

interface FlightSearchPanelProps {
  /** A hidden panel keeps its form and its search. */
  isVisible: boolean;
  /** A search to run at once. */
  request?: FlightSearchRequest;
}

export function FlightSearchPanel({ isVisible, request }: FlightSearchPanelProps): ReactNode {
  const { t } = useTranslation();
  const nextTrip = useNextTrip();
  const { form, requestedSearch } = useFlightSearchForm(request);
  // Undefined until the user submits or reopens the form; null while they edit it.
  const [submittedSearch, setSubmittedSearch] = useState<FlightSearch | null>();
  const search = submittedSearch === undefined ? requestedSearch : submittedSearch;

  if (!isVisible) return null;
  if (search) return <OfferResults search={search} onEditSearch={() => setSubmittedSearch(null)} />;
  return (
    <SearchFormLayout
      sourceTrip={request ? undefined : nextTrip}
      submitLabel={t('booking.form.searchFlights')}
      onSubmit={form.handleSubmit(setSubmittedSearch)}
    >
      <FlightSearchFields control={form.control} />
    </SearchFormLayout>
  );
}
