import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { FieldFrame, useFieldStyles } from './FieldFrame';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  return (
    <FieldFrame>
      <View style={[fieldStyles.content, styles.content]}>
        <Text variant="bodyMedium" style={fieldStyles.text}>
          {label}
        </Text>
        <IconButton
          variant="muted"
          icon="remove"
          label={t('common.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="subheading" isTabular align="center" aria-live="polite" style={styles.value}>
          {value}
        </Text>
        <IconButton
          variant="muted"
          icon="add"
          label={t('common.increase', { label })}
          isDisabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingRight: spacing.sm, paddingVertical: spacing.xs },
  value: { minWidth: spacing.xl },
});
