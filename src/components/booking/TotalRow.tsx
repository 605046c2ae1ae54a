import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Money } from '../../domain/money';
import { useFormatMoney } from '../../hooks/useFormatMoney';
import { createStyles } from '../../theme';
import { Text } from '../ui';

export function TotalRow({ total }: { total: Money }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  return (
    <View accessible style={styles.row}>
      <Text variant="subheading">{t('booking.total')}</Text>
      <Text variant="heading" isTabular>
        {formatMoney(total)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
