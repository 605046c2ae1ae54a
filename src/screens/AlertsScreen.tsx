import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import { AlertRow } from '../components/alerts/AlertRow';
import { AlertsOffBanner } from '../components/alerts/AlertsOffBanner';
import { EmptyInbox } from '../components/alerts/EmptyInbox';
import { OfflineBanner } from '../components/sync/OfflineBanner';
import { IconButton, Screen, ScreenHeader, SectionHeader, useContentStyle } from '../components/ui';
import { useAlertInbox } from '../hooks/useAlertInbox';
import type { ScreenProps } from '../navigation/params';
import { createStyles } from '../theme';

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const sections = useAlertInbox();
  const settingsButton = (
    <IconButton
      icon="options-outline"
      label={t('alerts.settings.title')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('alerts.inbox.title')} trailing={settingsButton} />}>
      <SectionList
        sections={sections}
        keyExtractor={({ id }) => id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[contentStyle, styles.content]}
        ListHeaderComponent={
          <View style={styles.notices}>
            <OfflineBanner />
            <AlertsOffBanner />
          </View>
        }
        ListEmptyComponent={EmptyInbox}
        renderSectionHeader={({ section }) => (
          <SectionHeader variant="subheading" title={t(`alerts.inbox.${section.key}`)} />
        )}
        renderItem={({ item, section }) => (
          <AlertRow notification={item} isNew={section.key === 'unread'} />
        )}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.sm },
  notices: { gap: spacing.md },
}));
