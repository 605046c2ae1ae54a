import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { findNotification } from '../../domain/alerts/notifications';
import { useItinerary } from '../../hooks/useItinerary';
import type { PushPayload } from '../../platform/push/PushGateway';
import { useAppRuntime } from '../../stores/AppRuntimeProvider';
import { createStyles, durations } from '../../theme';
import { IconButton, IconTile, Text, Touchable, useAnnouncement } from '../ui';
import { getAlertAppearance } from './alertAppearance';

/** The alert stays in the inbox after the banner has gone. */
const BANNER_DURATION_MS = 10_000;

export function AlertBanner({ alert }: { alert: PushPayload }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { dismissBanner, pressAlert } = useAppRuntime().alerts;
  const notification = useItinerary(({ records }) => findNotification(records, alert.key));
  useAnnouncement(`${alert.title}\n${alert.body}`);

  useEffect(() => {
    const timer = setTimeout(dismissBanner, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dismissBanner]);

  return (
    <View style={[styles.container, { top }]}>
      <Animated.View
        role="alert"
        entering={FadeInUp.duration(durations.medium)}
        style={styles.banner}
      >
        <Touchable
          accessibilityHint={t('alerts.banner.hint')}
          onPress={() => pressAlert(alert)}
          style={styles.content}
        >
          <IconTile {...getAlertAppearance(notification)} />
          <View style={styles.text}>
            <Text variant="caption" color="textSecondary">
              {alert.title}
            </Text>
            {alert.body.split('\n').map((line, index) => (
              <Text key={line} variant={index === 0 ? 'bodyStrong' : 'caption'}>
                {line}
              </Text>
            ))}
          </View>
        </Touchable>
        <IconButton
          variant="plain"
          icon="close"
          color="textSecondary"
          label={t('alerts.banner.dismiss')}
          onPress={dismissBanner}
        />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, elevation }) => ({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    paddingTop: spacing.xs,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.featuredCard,
    backgroundColor: colors.surfaceRaised,
    ...elevation.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  text: { flex: 1 },
}));
