import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TripFormControl } from '../../hooks/useTripForm';
import { DateField, FormRow } from '../ui';

export function TripDateFields({ control }: { control: TripFormControl }): ReactNode {
  const { t } = useTranslation();
  const start = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const end = useController({ control, name: 'endDate' });
  return (
    <FormRow>
      <DateField
        label={t('trips.editor.startDate')}
        value={start.field.value}
        onChange={start.field.onChange}
        error={start.fieldState.error?.message}
      />
      <DateField
        label={t('trips.editor.endDate')}
        value={end.field.value}
        initialDate={start.field.value ?? undefined}
        onChange={end.field.onChange}
        error={end.fieldState.error?.message}
      />
    </FormRow>
  );
}
