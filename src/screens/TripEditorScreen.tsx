import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CityField } from '../components/search/CityField';
import { CoverPicker } from '../components/trips/CoverPicker';
import { TripDateFields } from '../components/trips/TripDateFields';
import {
  BackButton,
  Banner,
  Button,
  FormScreen,
  FormTextField,
  ScreenHeader,
  SectionHeader,
  useDiscardGuard,
  useSuccessFeedback,
} from '../components/ui';
import { useTrip } from '../hooks/useItinerary';
import { useRejectedTrip } from '../hooks/useRejectedDraft';
import { useTripDeletion } from '../hooks/useTripDeletion';
import { useTripForm } from '../hooks/useTripForm';
import type { ScreenProps } from '../navigation/params';

export function TripEditorScreen({ navigation, route }: ScreenProps<'TripEditor'>): ReactNode {
  const { t } = useTranslation();
  const showSuccess = useSuccessFeedback();
  // Read once, so that the form keeps its layout while a deletion closes it.
  const [savedTrip] = useState(useTrip(route.params?.tripId));
  const rejectedTrip = useRejectedTrip(route.params?.rejectedEditId);
  const form = useTripForm(rejectedTrip ?? savedTrip);
  const { allowLeave } = useDiscardGuard(form.isDirty);

  const showSavedTrip = (tripId: string) => {
    allowLeave();
    showSuccess(t('trips.editor.saved'));
    navigation.popTo('TripDetail', { tripId });
  };
  const deleteTrip = useTripDeletion(savedTrip, () => {
    allowLeave();
    // Closes the editor and the trip's detail screen below it.
    navigation.pop(2);
  });

  const title = savedTrip ? t('trips.editor.editTitle') : t('trips.editor.createTitle');
  return (
    <FormScreen
      header={<ScreenHeader title={title} leading={<BackButton kind="close" />} />}
      footer={
        <>
          {!!form.saveError && (
            <Banner
              tone="error"
              icon="alert-circle"
              title={t('trips.editor.saveFailed')}
              message={form.saveError}
            />
          )}
          <Button
            label={t('trips.editor.save')}
            isLoading={form.isSaving}
            onPress={() => form.submit(showSavedTrip)}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('trips.editor.name')}
        placeholder={t('trips.editor.namePlaceholder')}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="destination"
        render={({ field, fieldState }) => (
          <CityField
            label={t('trips.editor.destination')}
            value={field.value}
            onChange={form.setDestination}
            error={fieldState.error?.message}
          />
        )}
      />
      <TripDateFields control={form.control} />
      <SectionHeader variant="overline" title={t('trips.editor.cover')} />
      <CoverPicker control={form.control} />
      {savedTrip && (
        <Button
          variant="destructiveText"
          icon="trash-outline"
          label={t('trips.delete.action')}
          onPress={deleteTrip}
        />
      )}
    </FormScreen>
  );
}
