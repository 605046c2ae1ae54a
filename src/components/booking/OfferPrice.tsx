import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Money } from '../../domain/money';
import { useFormatMoney } from '../../hooks/useFormatMoney';
import { Text } from '../ui';

/** The price at the end of a wrapping row: it moves to a line of its own and is never truncated. */
export function OfferPrice({ price, caption }: { price: Money; caption?: string }): ReactNode {
  const formatMoney = useFormatMoney();
  return (
    <View style={styles.price}>
      <Text variant="heading" color="accent" isTabular>
        {formatMoney(price, { omitsZeroFraction: true })}
      </Text>
      {!!caption && (
        <Text variant="footnote" color="textSecondary">
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ price: { marginLeft: 'auto', alignItems: 'flex-end' } });
