import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateDistanceMeters, type Coordinates } from '../../domain/map/geometry';
import type { Address } from '../../domain/models';
import { listSavedAddresses } from '../../domain/search/savedLocations';
import {
  createTypedAddress,
  formatNamedAddress,
  selectAddress,
  type AddressSelection,
} from '../../domain/search/selections';
import { filterByQuery } from '../../domain/search/textMatching';
import { useApi } from '../../hooks/useApi';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useFormat } from '../../hooks/useFormat';
import { useTripSegments } from '../../hooks/useItinerary';
import { useSearch } from '../../hooks/useSearch';
import { usePlatform } from '../../platform/PlatformContext';
import { unwrapResponse } from '../../services/api/apiClient';
import { SegmentTypeIcon } from '../segments/SegmentTypeIcon';
import { IconTile } from '../ui';
import { getAddressLines } from './addressLines';
import type { SearchOption } from './SearchOptionList';
import { SearchPanel } from './SearchPanel';

export interface AddressSearchScope {
  /** Results around this position rank first and show their distance from it. */
  near?: Coordinates | null;
  /** Offers the addresses that this trip already has. */
  tripId?: string;
  /** Offers only choices that end with coordinates: the text as typed then needs a pin. */
  requiresCoordinates?: boolean;
  initialText?: string;
}

interface AddressSearchProps extends AddressSearchScope {
  onSelect: (selection: AddressSelection) => void;
  /** Called for a result that is only an area, inside which the user has to set the pin. */
  onSelectArea: (selection: AddressSelection, center: Coordinates) => void;
}

export function AddressSearch({
  near,
  tripId,
  requiresCoordinates,
  initialText,
  onSelect,
  onSelectArea,
}: AddressSearchProps): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { formatDistance } = useFormat();
  const { isMapAvailable } = usePlatform();
  const hasGeocoder = useCapabilities()?.hasGeocoder;
  const segments = useTripSegments(tripId);
  const [savedAddresses] = useState(() => listSavedAddresses(segments));
  const search = useSearch({
    queryKey: ['addresses', near],
    initialText,
    fetchItems: (query, signal) =>
      unwrapResponse(
        api.GET('/addresses', {
          params: { query: { query, lat: near?.lat, lng: near?.lng } },
          signal,
        }),
      ),
  });

  function createResultOption(result: Address): SearchOption {
    const selection = selectAddress(result, search.query);
    if (result.isApproximate) {
      return {
        title: result.address,
        subtitle: t('search.address.areaHint'),
        leading: <IconTile icon="map-outline" tone="neutral" />,
        onPress: () => onSelectArea(selection, { lat: result.lat, lng: result.lng }),
      };
    }
    return {
      ...getAddressLines(result),
      value: near ? formatDistance(calculateDistanceMeters(near, result)) : undefined,
      leading: <IconTile icon="location" />,
      onPress: () => onSelect(selection),
    };
  }

  const savedOptions = filterByQuery(savedAddresses, search.query, formatNamedAddress).map(
    ({ segmentType, ...selection }) => ({
      ...getAddressLines(selection),
      leading: <SegmentTypeIcon type={segmentType} />,
      onPress: () => onSelect(selection),
    }),
  );

  function getTypedOption(): SearchOption | undefined {
    const selection = createTypedAddress(search.query);
    const row = {
      title: t('search.useTyped', { text: search.query }),
      leading: <IconTile icon="create-outline" tone="neutral" />,
    };
    const needsManualPin = requiresCoordinates || hasGeocoder === false;
    if (needsManualPin && near && isMapAvailable && search.status !== 'offline') {
      const onPress = () => onSelectArea(selection, near);
      return { ...row, subtitle: t('search.address.areaHint'), onPress };
    }
    if (requiresCoordinates) return undefined;
    return { ...row, subtitle: t('search.address.typedHint'), onPress: () => onSelect(selection) };
  }

  return (
    <SearchPanel
      kind="address"
      search={search}
      resultOptions={search.items.map(createResultOption)}
      savedOptions={savedOptions}
      typedOption={getTypedOption()}
      emptyMessage={hasGeocoder === false ? t('search.address.noGeocoder') : undefined}
      credit={hasGeocoder ? t('search.address.credit') : t('search.city.credit')}
    />
  );
}
