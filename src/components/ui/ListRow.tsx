import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { RadioIndicator } from './RadioIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** When defined, the row is one option of a choice and shows whether it is selected. */
  isSelected?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function RowIndicator({ isSelected }: { isSelected: boolean | undefined }): ReactNode {
  if (isSelected === undefined) {
    return <Icon name="chevron-forward" size={18} color="textSecondary" />;
  }
  return <RadioIndicator isSelected={isSelected} />;
}

/** A row with no horizontal padding of its own: RowGroup, Card or Sheet supplies it. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  isSelected,
  isDisabled,
  'aria-label': accessibleName,
  style,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text variant="bodyMedium" style={styles.title}>
            {title}
          </Text>
          {!!value && (
            <Text variant="caption" color="textSecondary">
              {value}
            </Text>
          )}
        </View>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? onPress && <RowIndicator isSelected={isSelected} /> : trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibleName}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  content: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
