import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlightSegment } from '../../domain/models';
import { useCapabilities } from '../../hooks/useCapabilities';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { Banner } from '../ui';
import { describeFlightStatus } from './describeFlightStatus';

export function FlightStatusBanner({ segment }: { segment: FlightSegment }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const hasFlightFeed = useCapabilities()?.hasFlightFeed ?? true;
  const description = describeFlightStatus(segment, { t, format, now, hasFlightFeed });
  return description && <Banner size="prominent" {...description} />;
}
