import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listSavedCities } from '../../domain/search/savedLocations';
import { createTypedCity, type CitySelection } from '../../domain/search/selections';
import { filterByQuery } from '../../domain/search/textMatching';
import { useApi } from '../../hooks/useApi';
import { useFormat } from '../../hooks/useFormat';
import { useTrips } from '../../hooks/useItinerary';
import { useSearch } from '../../hooks/useSearch';
import { unwrapResponse } from '../../services/api/apiClient';
import { FullScreenSheet, IconTile, PickerField, type PickerFieldProps } from '../ui';
import type { SearchOption } from './SearchOptionList';
import { SearchPanel } from './SearchPanel';

interface CitySearchProps {
  /** Offers only cities that have coordinates, and so not the text as typed. */
  requiresMatch?: boolean;
  onChange: (city: CitySelection) => void;
}

interface CityFieldProps extends CitySearchProps, Omit<PickerFieldProps, 'value' | 'onPress'> {
  value: CitySelection | null;
}

export function CityField({
  value,
  onChange,
  requiresMatch,
  ...fieldProps
}: CityFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatCountry } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  function selectCity(city: CitySelection): void {
    setIsOpen(false);
    onChange(city);
  }

  return (
    <>
      <PickerField
        value={value?.name}
        detail={value?.countryCode && formatCountry(value.countryCode)}
        placeholder={t('search.city.choose')}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <FullScreenSheet isVisible={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        <CitySearch requiresMatch={requiresMatch} onChange={selectCity} />
      </FullScreenSheet>
    </>
  );
}

function CitySearch({ requiresMatch, onChange }: CitySearchProps): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { formatCountry } = useFormat();
  const trips = useTrips();
  const [savedCities] = useState(() => listSavedCities(trips));
  const search = useSearch({
    queryKey: ['cities'],
    fetchItems: (query, signal) =>
      unwrapResponse(api.GET('/cities', { params: { query: { query } }, signal })),
  });

  const createOption = ({
    region,
    ...city
  }: CitySelection & { region?: string | null }): SearchOption => ({
    title: city.name,
    subtitle: [region, city.countryCode && formatCountry(city.countryCode)]
      .filter(Boolean)
      .join(', '),
    leading: <IconTile icon="business" />,
    onPress: () => onChange(city),
  });
  const typedOption: SearchOption = {
    title: t('search.useTyped', { text: search.query }),
    subtitle: t('search.city.typedHint'),
    leading: <IconTile icon="create-outline" tone="neutral" />,
    onPress: () => onChange(createTypedCity(search.query)),
  };

  return (
    <SearchPanel
      kind="city"
      search={search}
      resultOptions={search.items.map(createOption)}
      savedOptions={filterByQuery(savedCities, search.query, ({ name }) => name).map(createOption)}
      typedOption={requiresMatch ? undefined : typedOption}
      credit={t('search.city.credit')}
    />
  );
}
