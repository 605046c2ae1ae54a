import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useHasPendingEdit } from '../../hooks/useSyncStatus';
import { Badge } from '../ui';

/** Marks a trip or segment whose edit could not be sent yet. */
export function PendingEditBadge({ recordId }: { recordId: string }): ReactNode {
  const { t } = useTranslation();
  if (!useHasPendingEdit(recordId)) return null;
  return <Badge icon="cloud-upload-outline" label={t('sync.pending')} style={styles.badge} />;
}

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start' } });
