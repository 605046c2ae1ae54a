import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TabParamList } from '../../navigation/params';
import { createStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTabBarOffset } from './useBottomInset';

const TAB_ICONS = { Trips: 'airplane', Book: 'ticket', More: 'grid' } as const;

export function BottomNavigationBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useTabBarOffset();
  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        const label = t(`common.tabs.${name}`);
        const selectTab = () => {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(name, route.params);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={label}
            onPress={selectTab}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={24}
              color={color}
            />
            <Text
              variant="footnote"
              weight={isSelected ? 600 : 500}
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes, elevation }) => ({
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    height: sizes.tabBar,
    flexDirection: 'row',
    borderRadius: radii.tabBar,
    backgroundColor: colors.surfaceRaised,
    ...elevation.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.xs,
  },
  indicator: {
    position: 'absolute',
    top: spacing.xs,
    width: spacing.lg,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
