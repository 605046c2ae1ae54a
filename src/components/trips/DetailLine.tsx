import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DETAIL_SEPARATOR } from '../../i18n/format/joinDetails';
import type { ColorToken } from '../../theme';
import { Text } from '../ui';

interface DetailLineProps {
  details: readonly string[];
  color: ColorToken;
}

/** A caption that wraps between its details, so that a date range stays on one line. */
export function DetailLine({ details, color }: DetailLineProps): ReactNode {
  return (
    <View style={styles.line}>
      {details.map((detail, index) => (
        <Text key={detail} variant="caption" color={color} style={styles.detail}>
          {index < details.length - 1 ? detail + DETAIL_SEPARATOR : detail}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  detail: { flexShrink: 1 },
});
