import type { ReactNode } from 'react';

import { Icon } from './Icon';

export function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactNode {
  if (isSelected) return <Icon name="checkmark-circle" size={24} color="accent" />;
  return <Icon name="ellipse-outline" size={24} color="borderStrong" />;
}
