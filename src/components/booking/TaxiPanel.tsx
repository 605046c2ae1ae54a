import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useOffers } from '../../hooks/booking/useOffers';
import { useTaxiForm, type TaxiRequest } from '../../hooks/booking/useTaxiForm';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { isApiError } from '../../services/api/ApiError';
import { RoutePreviewMap } from '../map/RoutePreviewMap';
import { SectionHeader, Text, useContentStyle } from '../ui';
import { BookingOfflineNotice, PriceChangedNotice } from './BookingNotices';
import { OfferCard } from './OfferCard';
import { OffersPlaceholder } from './OffersPlaceholder';
import { TaxiFields, type TaxiFieldErrors } from './TaxiFields';
import { TaxiIntroduction } from './TaxiIntroduction';

/** The server checks the time, since only it knows the zone of every pickup. */
function getFieldErrors(t: TFunction, error: unknown): TaxiFieldErrors {
  const fields = isApiError(error) ? error.fields : {};
  const timeError = fields.pickupTime === 'in_past' ? 'timePassed' : 'timeSkipped';
  return {
    dropOff: fields.dropOffAddress === 'same_as_origin' ? t('booking.errors.sameStop') : undefined,
    time: fields.pickupTime && t(`booking.errors.${timeError}`),
  };
}

interface TaxiPanelProps {
  /** A hidden panel keeps its form. */
  isVisible?: boolean;
  request: TaxiRequest;
}

export function TaxiPanel({ isVisible = true, request }: TaxiPanelProps): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const isOnline = useIsOnline();
  const form = useTaxiForm(request);
  const { search, tripId } = form;
  const query = useOffers(isVisible ? search : null);
  const errors = getFieldErrors(t, query.error);
  const offerList = query.data;

  if (!isVisible) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
      <BookingOfflineNotice />
      {search && isOnline && <RoutePreviewMap from={search.pickup} to={search.dropOff} />}
      {!search && isOnline && <TaxiIntroduction />}
      <TaxiFields form={form} errors={errors} />
      {search && isOnline && !errors.dropOff && !errors.time && (
        <>
          <PriceChangedNotice search={search} />
          <SectionHeader
            variant="subheading"
            title={t('booking.chooseRide')}
            trailing={
              offerList?.isSample && (
                <Text variant="footnote" color="textSecondary">
                  {t('booking.sample.taxi')}
                </Text>
              )
            }
          />
          {offerList?.items.length ? (
            offerList.items.map((offer) => (
              <OfferCard
                key={offer.id}
                {...{ search, offer, tripId }}
                destination={offerList.destination}
                isSample={offerList.isSample}
              />
            ))
          ) : (
            <OffersPlaceholder kind="taxi" query={query} />
          )}
        </>
      )}
    </ScrollView>
  );
}
