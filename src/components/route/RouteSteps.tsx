import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Route } from '../../domain/models';
import { useFormat } from '../../hooks/useFormat';
import { ListRow, type IconName } from '../ui';

type Step = Route['steps'][number];

const MANEUVER_ICONS: Record<Step['maneuver'], IconName> = {
  depart: 'navigate',
  straight: 'arrow-up',
  left: 'arrow-back',
  right: 'arrow-forward',
  uturn: 'return-down-back',
  roundabout: 'refresh',
  ferry: 'boat',
  transit: 'train',
  walk: 'walk',
  arrive: 'flag',
};

export function RouteSteps({ steps }: { steps: readonly Step[] }): ReactNode {
  const { formatDistance } = useFormat();
  return (
    <View>
      {steps.map(({ instruction, maneuver, distanceMeters }, index) => (
        <ListRow
          key={index}
          icon={MANEUVER_ICONS[maneuver]}
          tone={maneuver === 'arrive' ? 'accent' : 'neutral'}
          title={instruction}
          value={distanceMeters > 0 ? formatDistance(distanceMeters) : undefined}
        />
      ))}
    </View>
  );
}
