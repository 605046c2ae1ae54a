import type { ReactNode } from 'react';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createStyles } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
  /** Tells a screen reader why the tile is disabled. */
  disabledReason?: string;
}

/** One of several equally wide actions. Its parent is a row. */
export function ActionTile({
  icon,
  label,
  onPress,
  isPrimary,
  isDisabled,
  disabledReason,
}: ActionTileProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const isFilled = isPrimary && !isDisabled;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={isDisabled ? disabledReason : undefined}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, isFilled && styles.filled]}
    >
      <Icon name={icon} color={isFilled ? 'onAccent' : 'accent'} />
      <Text
        variant={isCompact ? 'footnoteStrong' : 'label'}
        align="center"
        color={isFilled ? 'onAccent' : 'textPrimary'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, elevation }) => ({
  tile: {
    flex: 1,
    minHeight: 66,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    ...elevation.card,
  },
  filled: { backgroundColor: colors.accent },
}));
