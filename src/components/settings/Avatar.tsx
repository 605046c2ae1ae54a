import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Text } from '../ui';

interface AvatarProps {
  displayName: string;
  size?: 'regular' | 'large';
}

export function Avatar({ displayName, size = 'regular' }: AvatarProps): ReactNode {
  const styles = useStyles();
  const [initial = ''] = displayName;
  return (
    <View aria-hidden style={[styles.avatar, styles[size]]}>
      <Text variant={size === 'large' ? 'display' : 'heading'} color="onAccent">
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  regular: { width: 52, height: 52 },
  large: { width: 88, height: 88 },
}));
