import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TravelMode } from '../../domain/map/mapsLinks';
import { getRouteMinutes } from '../../domain/map/routePlanning';
import { MINUTES_PER_HOUR } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import type { RouteOptions } from '../../hooks/useRouteOptions';
import { SegmentedControl, type IconName, type SegmentedOption } from '../ui';

const MODES: { mode: TravelMode; icon: IconName }[] = [
  { mode: 'driving', icon: 'car' },
  { mode: 'transit', icon: 'train' },
  { mode: 'walking', icon: 'walk' },
];

interface ModeSelectorProps {
  options: RouteOptions;
  value: TravelMode;
  onChange: (mode: TravelMode) => void;
}

/** Labels each mode with its duration, or with a dash if it has no route. */
export function ModeSelector({ options, value, onChange }: ModeSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();

  /** "1 h 28": three full durations do not fit side by side. */
  function formatCompactDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (hours === 0 || minutes === 0) return formatDuration(totalMinutes);
    return t('route.compactDuration', { hours, minutes: String(minutes).padStart(2, '0') });
  }

  const modeOptions = MODES.map(({ mode, icon }): SegmentedOption<TravelMode> => {
    const option = options[mode];
    const name = t(`route.mode.${mode}`);
    if (option.status !== 'ready') {
      return {
        value: mode,
        icon,
        label: option.status === 'loading' ? '…' : '–',
        'aria-label': name,
      };
    }
    const totalMinutes = getRouteMinutes(option.route);
    const duration = formatDuration(totalMinutes);
    return {
      value: mode,
      icon,
      label: formatCompactDuration(totalMinutes),
      'aria-label': t('route.modeDuration', { mode: name, duration }),
    };
  });

  return (
    <SegmentedControl
      label={t('route.modeLabel')}
      options={modeOptions}
      value={value}
      onChange={onChange}
    />
  );
}
