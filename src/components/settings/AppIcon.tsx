import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import appIcon from '../../../assets/brand/icon-small.webp';

export function AppIcon({ size }: { size: number }): ReactNode {
  return (
    <Image
      source={appIcon}
      accessibilityLabel=""
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
