import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';

interface HeroScroll {
  isSolid: boolean;
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;
}

/** Tracks whether a hero of `heroHeight` points has scrolled behind the HeroHeader. */
export function useHeroScroll(heroHeight: number): HeroScroll {
  const [isSolid, setIsSolid] = useState(false);
  const headerHeight = useSafeAreaInsets().top + sizes.header;
  // The bar turns solid early, before the text at the foot of the hero reaches the controls.
  const threshold = Math.max(heroHeight - 2 * headerHeight - spacing.xl, spacing.xl);
  return {
    isSolid,
    scrollProps: {
      scrollEventThrottle: 32,
      onScroll: (event) => setIsSolid(event.nativeEvent.contentOffset.y > threshold),
    },
  };
}
