import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TripFormControl } from '../../hooks/useTripForm';
import { DateField, FormRow } from '../ui';

export function TripDateFields({ control }: { control: TripFormControl }): ReactNode {
  const { t } = useTranslation();
  const start = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const end = useController({ control, name: 'endDate' });
  const startDate = start.field.value;
  const endDate = end.field.value;
  const range = startDate && endDate && startDate <= endDate ? { startDate, endDate } : undefined;
  return (
    <FormRow>
      <DateField
        label={t('trips.editor.startDate')}
        value={startDate}
        highlightedRange={range}
        onChange={start.field.onChange}
        error={start.fieldState.error?.message}
      />
      <DateField
        label={t('trips.editor.endDate')}
        value={endDate}
        highlightedRange={range}
        initialDate={startDate ?? undefined}
        onChange={end.field.onChange}
        error={end.fieldState.error?.message}
      />
    </FormRow>
  );
}
