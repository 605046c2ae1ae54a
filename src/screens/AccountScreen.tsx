import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../components/settings/Avatar';
import { DeleteAccountButton } from '../components/settings/DeleteAccountButton';
import {
  Button,
  DetailRow,
  FormScreen,
  FormTextField,
  RowGroup,
  ScreenHeader,
  useDiscardGuard,
} from '../components/ui';
import { toDeviceTimestamp } from '../domain/time';
import { useDisplayNameForm } from '../hooks/useDisplayNameForm';
import { useFormat } from '../hooks/useFormat';
import { useSession } from '../hooks/useSession';
import { spacing } from '../theme';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const { formatDate } = useFormat();
  const form = useDisplayNameForm();
  useDiscardGuard(form.isDirty);
  if (!user) return null;

  const saveButton = form.isDirty && (
    <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submit} />
  );
  return (
    <FormScreen header={<ScreenHeader title={t('settings.account.title')} />} footer={saveButton}>
      <View style={styles.avatar}>
        <Avatar displayName={user.displayName} size="large" />
      </View>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('settings.account.name')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <RowGroup>
        <DetailRow label={t('settings.account.email')} value={user.email} />
        <DetailRow
          label={t('settings.account.memberSince')}
          value={formatDate(toDeviceTimestamp(user.createdAt), 'month')}
        />
      </RowGroup>
      <DeleteAccountButton email={user.email} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', paddingVertical: spacing.md },
});
