import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createStyles, useTheme } from '../../theme';
import { Icon, Text } from '../ui';

const STROKE_WIDTH = 2;

function PathSection({ weight, isFlown }: { weight: number; isFlown?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ flexGrow: weight, flexBasis: 0 }}>
      <Svg width="100%" height={STROKE_WIDTH}>
        <Line
          x1={STROKE_WIDTH / 2}
          x2="100%"
          y1={STROKE_WIDTH / 2}
          y2={STROKE_WIDTH / 2}
          stroke={isFlown ? colors.flight : colors.borderStrong}
          strokeOpacity={isFlown ? 1 : 0.5}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={isFlown ? undefined : '0.1 5'}
        />
      </Svg>
    </View>
  );
}

interface FlightPathProps {
  /** The flown fraction of a flight in the air, from 0 to 1. */
  progress?: number | null;
  isCancelled?: boolean;
  caption?: string;
}

/** The dotted line with an aeroplane between two airport codes. */
export function FlightPath({ progress = null, isCancelled, caption }: FlightPathProps): ReactNode {
  const styles = useStyles();
  const position = progress ?? 0.5;
  return (
    <View style={styles.path}>
      <View aria-hidden style={styles.line}>
        <PathSection weight={position} isFlown={progress !== null} />
        <Icon name="airplane" size={18} color={isCancelled ? 'textSecondary' : 'flight'} />
        <PathSection weight={1 - position} />
      </View>
      {!!caption && (
        <Text variant="footnote" color="textSecondary" align="center">
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  path: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
