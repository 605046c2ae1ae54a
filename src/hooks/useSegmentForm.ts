import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Endpoint } from '../domain/map/segmentLocations';
import type { Segment, SegmentDraft, Trip } from '../domain/models';
import { keepManualPin, type AddressSelection } from '../domain/search/selections';
import { createSegmentSchema, type DraftContext } from '../domain/segmentEditor/segmentDraft';
import { resolveSegmentTimes, type TimeError } from '../domain/segmentEditor/segmentTimes';
import {
  adjustEndDate,
  createSegmentValues,
  toSegmentValues,
  type EndpointValues,
  type GroundSegmentType,
  type SegmentValues,
} from '../domain/segmentEditor/segmentValues';
import { getDeviceTimeZone, type LocalDate, type LocalTime } from '../domain/time';
import { suggestSegmentDates } from '../domain/trips/segmentDates';
import { useErrorMessage } from './useErrorMessage';
import { useItineraryActions, useTripSegments } from './useItinerary';
import { useToday } from './useNow';

export interface EndpointControl extends EndpointValues {
  timeZone: string;
  timeError: string | undefined;
  setLocation: (location: AddressSelection | null) => void;
  setDate: (date: LocalDate) => void;
  setTime: (time: LocalTime) => void;
}

export interface SegmentForm extends Record<Endpoint, EndpointControl> {
  control: Control<SegmentValues, unknown, SegmentDraft>;
  title: string;
  defaultTitle: string | null;
  hasEndLocation: boolean;
  setHasEndLocation: (hasEndLocation: boolean) => void;
  isDirty: boolean;
  isSaving: boolean;
  /** Why the last submission did not save. */
  submitError: string | undefined;
  submit: () => Promise<void>;
}

interface SegmentFormOptions {
  type: GroundSegmentType;
  trip: Trip;
  savedSegment: Segment | undefined;
  onSaved: () => void;
}

export function useSegmentForm({
  type,
  trip,
  savedSegment,
  onSaved,
}: SegmentFormOptions): SegmentForm {
  const { t } = useTranslation();
  const today = useToday();
  const segments = useTripSegments(trip.id);
  const { saveSegment } = useItineraryActions();
  const getErrorMessage = useErrorMessage();
  const context: DraftContext = {
    type,
    tripId: trip.id,
    savedSegment,
    defaultTitle: type === 'hotel' ? null : t(`segmentEditor.${type}.defaultTitle`),
    defaultTimeZone: savedSegment?.startTimeZone ?? trip.destinationTimeZone ?? getDeviceTimeZone(),
  };
  const getTimeMessage = (error: TimeError) => t(`segmentEditor.errors.${error}`);
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(
      createSegmentSchema(context, {
        titleRequired: t('segmentEditor.errors.titleRequired'),
        getTooLongMessage: (maxLength) => t('segmentEditor.errors.tooLong', { maxLength }),
        getTimeMessage,
      }),
    ),
    defaultValues: savedSegment
      ? toSegmentValues(savedSegment)
      : createSegmentValues(type, suggestSegmentDates(type, trip, segments, today)),
  });
  const [title, start, end, hasEndLocation] = useWatch({
    control,
    name: ['title', 'start', 'end', 'hasEndLocation'],
  });
  const endpoints = { start, end, hasEndLocation };
  const times = resolveSegmentTimes(endpoints, context);
  const setOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  function setLocation(endpoint: Endpoint, selection: AddressSelection | null): void {
    const previous = endpoints[endpoint].location;
    const location = selection && keepManualPin(previous, selection);
    setValue(endpoint, { ...endpoints[endpoint], location }, setOptions);
    const isTitleFromLocation = title.trim() === '' || title === previous?.name;
    if (endpoint === 'start' && type !== 'taxi' && location?.name && isTitleFromLocation) {
      setValue('title', location.name, setOptions);
    }
  }

  function setDate(endpoint: Endpoint, date: LocalDate): void {
    if (endpoint === 'start') setValue('end.date', adjustEndDate(endpoints, date), setOptions);
    setValue(`${endpoint}.date`, date, setOptions);
  }

  function createEndpointControl(endpoint: Endpoint): EndpointControl {
    const { timeZone, error } = times[endpoint];
    const isErrorShown = error && (error !== 'timeRequired' || formState.isSubmitted);
    return {
      ...endpoints[endpoint],
      timeZone,
      timeError: isErrorShown ? getTimeMessage(error) : undefined,
      setLocation: (selection) => setLocation(endpoint, selection),
      setDate: (date) => setDate(endpoint, date),
      setTime: (time) => setValue(`${endpoint}.time`, time, setOptions),
    };
  }

  const submit = handleSubmit(async (draft) => {
    try {
      await saveSegment(draft);
      onSaved();
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  // A time field cannot take focus, so it may be out of view when the submission fails.
  const hasTimeError = formState.isSubmitted && Boolean(times.start.error ?? times.end.error);
  return {
    control,
    title,
    defaultTitle: context.defaultTitle,
    start: createEndpointControl('start'),
    end: createEndpointControl('end'),
    hasEndLocation,
    setHasEndLocation: (value) => setValue('hasEndLocation', value, setOptions),
    isDirty: formState.isDirty,
    isSaving: formState.isSubmitting,
    submitError: hasTimeError
      ? t('segmentEditor.errors.checkTimes')
      : formState.errors.root?.message,
    submit,
  };
}
