import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, type Tone } from '../../theme';
import { IconTile, Text, useAnnouncement, type IconName } from '../ui';

interface RouteNoticeProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** Stands where a route's summary would be, and says why there is none. */
export function RouteNotice({ icon, tone, title, message }: RouteNoticeProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.notice}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
}));
