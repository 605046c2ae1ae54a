import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useCopyText } from './useCopyText';

interface DetailRowProps {
  label: string;
  value: string;
  /** Pressing the row copies `value`. */
  isCopyable?: boolean;
  /** Puts `value` below the label, for notes and addresses. */
  isMultiline?: boolean;
}

export function DetailRow({ label, value, isCopyable, isMultiline }: DetailRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyText = useCopyText();
  const content = (
    <>
      <View style={isMultiline ? styles.stacked : styles.inline}>
        <Text color="textSecondary">{label}</Text>
        <Text
          variant={isMultiline ? 'body' : 'bodyStrong'}
          selectable={!isCopyable}
          style={styles.value}
        >
          {value}
        </Text>
      </View>
      {isCopyable && <Icon name="copy-outline" size={18} color="accent" />}
    </>
  );
  if (!isCopyable) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('common.copyValue', { label, value })}
      onPress={() => copyText(value)}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  inline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  stacked: { flex: 1 },
  value: { flexShrink: 1 },
}));
