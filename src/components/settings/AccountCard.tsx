import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { Card, Icon, Text } from '../ui';
import { Avatar } from './Avatar';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  if (!user) return null;
  return (
    <Card
      aria-label={t('settings.account.open', { name: user.displayName, email: user.email })}
      onPress={() => navigation.navigate('Account')}
      style={styles.card}
    >
      <Avatar displayName={user.displayName} />
      <View style={styles.text}>
        <Text variant="subheading" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
