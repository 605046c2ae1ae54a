import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Airport } from '../../domain/models';
import { listSavedAirports } from '../../domain/search/savedLocations';
import { filterByQuery } from '../../domain/search/textMatching';
import { useApi } from '../../hooks/useApi';
import { useFormat } from '../../hooks/useFormat';
import { useSegments } from '../../hooks/useItinerary';
import { useSearch } from '../../hooks/useSearch';
import { useSettings } from '../../hooks/useSettings';
import { unwrapResponse } from '../../services/api/apiClient';
import { createStyles } from '../../theme';
import { FullScreenSheet, PickerField, Text, type PickerFieldProps } from '../ui';
import type { SearchOption } from './SearchOptionList';
import { SearchPanel } from './SearchPanel';

interface AirportFieldProps extends Omit<PickerFieldProps, 'value' | 'onPress'> {
  value: Airport | null;
  onChange: (airport: Airport) => void;
}

export function AirportField({ value, onChange, ...fieldProps }: AirportFieldProps): ReactNode {
  const { t } = useTranslation();
  const rememberAirport = useSettings((settings) => settings.rememberAirport);
  const [isOpen, setIsOpen] = useState(false);

  function selectAirport(airport: Airport): void {
    setIsOpen(false);
    rememberAirport(airport);
    onChange(airport);
  }

  return (
    <>
      <PickerField
        value={value?.iata}
        detail={value?.name}
        placeholder={t('search.airport.choose')}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <FullScreenSheet isVisible={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        <AirportSearch onSelect={selectAirport} />
      </FullScreenSheet>
    </>
  );
}

function AirportSearch({ onSelect }: { onSelect: (airport: Airport) => void }): ReactNode {
  const api = useApi();
  const styles = useStyles();
  const { formatCountry } = useFormat();
  const recentAirports = useSettings((settings) => settings.recentAirports);
  const segments = useSegments();
  const [savedAirports] = useState(() => listSavedAirports(recentAirports, segments));
  const search = useSearch({
    queryKey: ['airports'],
    fetchItems: (query, signal) =>
      unwrapResponse(api.GET('/airports', { params: { query: { query } }, signal })),
  });

  const createOption = (airport: Airport): SearchOption => ({
    title: airport.name,
    subtitle: `${airport.city}, ${formatCountry(airport.countryCode)}`,
    leading: (
      <View style={styles.code}>
        <Text variant="label" color="accent">
          {airport.iata}
        </Text>
      </View>
    ),
    onPress: () => onSelect(airport),
  });

  return (
    <SearchPanel
      kind="airport"
      search={search}
      resultOptions={search.items.map(createOption)}
      savedOptions={filterByQuery(
        savedAirports,
        search.query,
        ({ iata, name, city }) => `${iata} ${name} ${city}`,
      ).map(createOption)}
    />
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  code: {
    minWidth: sizes.iconTile + spacing.md,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.accentTint,
  },
}));
