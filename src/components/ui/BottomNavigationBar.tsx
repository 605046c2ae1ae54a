import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TabParamList } from '../../navigation/params';
import { createStyles, sizes } from '../../theme';
import { BottomFade } from './BottomFade';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTabBarOffset } from './useBottomInset';

const TAB_ICONS = { Trips: 'airplane', Book: 'ticket', More: 'grid' } as const;
const FADE_HEIGHT = 24;

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';
  const icon = isSelected ? TAB_ICONS[name] : (`${TAB_ICONS[name]}-outline` as const);
  const label = t(`common.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.tab}
    >
      {isSelected && <View style={styles.indicator} />}
      <Icon name={icon} size={24} color={color} />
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
}

export function BottomNavigationBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const bottom = useTabBarOffset();

  function selectTab({ key, name, params }: (typeof state.routes)[number]): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name, params);
  }

  return (
    <>
      <BottomFade fadeHeight={FADE_HEIGHT} solidHeight={bottom + sizes.tabBar - FADE_HEIGHT / 3} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParamList}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, elevation }) => ({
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
