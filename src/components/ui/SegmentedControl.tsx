import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentedOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
  'aria-label'?: string;
}

interface OptionButtonProps {
  option: SegmentedOption<string>;
  isSelected: boolean;
  onPress: () => void;
}

function OptionButton({ option, isSelected, onPress }: OptionButtonProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'textPrimary' : 'textSecondary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={option['aria-label'] ?? option.label}
      isDisabled={option.isDisabled}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.option, isSelected && styles.selected]}>
        {option.icon && <Icon name={option.icon} size={16} color={color} />}
        <Text variant="label" color={color} align="center" style={styles.label}>
          {option.label}
        </Text>
      </View>
    </Touchable>
  );
}

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the choice. */
  label: string;
  options: readonly SegmentedOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <OptionButton
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const TRACK_INSET = 3;

const useStyles = createStyles(({ colors, spacing, radii, sizes, elevation }) => ({
  track: { flexDirection: 'row', borderRadius: radii.button, backgroundColor: colors.surfaceMuted },
  // Equal widths where the labels allow; a longer label takes space from the shorter ones.
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '25%',
    minHeight: sizes.touchTarget + spacing.xxs,
    padding: TRACK_INSET,
  },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    padding: spacing.xs,
    borderRadius: radii.button - TRACK_INSET,
  },
  selected: {
    backgroundColor: colors.surfaceSelected,
    ...elevation.card,
  },
  label: { flexShrink: 1 },
}));
