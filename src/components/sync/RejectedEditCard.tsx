import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RejectedEdit } from '../../domain/sync/edits';
import { findDroppedSegments } from '../../domain/sync/rejections';
import { translateErrorCode } from '../../hooks/useErrorMessage';
import { useItinerary, useItineraryActions } from '../../hooks/useItinerary';
import { useOpenSegmentEditor } from '../../hooks/useOpenSegmentEditor';
import { createStyles } from '../../theme';
import { Button, Card, IconTile, Text, useConfirm } from '../ui';
import { TripChoiceSheet } from './TripChoiceSheet';

function describeRejection(t: TFunction, { operation, rejection }: RejectedEdit): string {
  if (rejection.reason === 'deleted') return t('sync.rejected.deleted');
  if (rejection.reason !== 'conflict') {
    return translateErrorCode(t, rejection.code, 'validation_failed');
  }
  return t(operation === 'delete' ? 'sync.rejected.deleteConflict' : 'sync.rejected.conflict');
}

/** Returns the function that opens `edit` in its editor, a segment in the trip `tripId` if given. */
function useOpenEditor(edit: RejectedEdit): (tripId?: string) => void {
  const navigation = useNavigation();
  const openSegmentEditor = useOpenSegmentEditor();
  const { id: rejectedEditId, record } = edit;
  const existingId = useItinerary(
    ({ records }) => (records.trips[record.id] ?? records.segments[record.id])?.id,
  );
  if (edit.recordType === 'trip') {
    return () => navigation.navigate('TripEditor', { tripId: existingId, rejectedEditId });
  }
  const { type } = edit.record;
  return (tripId = edit.record.tripId) =>
    openSegmentEditor(type, { tripId, segmentId: existingId, rejectedEditId });
}

export function RejectedEditCard({ edit }: { edit: RejectedEdit }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const { dismissRejectedEdit } = useItineraryActions();
  const openEditor = useOpenEditor(edit);
  const [isChoosingTrip, setIsChoosingTrip] = useState(false);
  const canReopen = edit.operation !== 'delete';
  const needsTrip = useItinerary(
    ({ records }) =>
      canReopen && edit.recordType === 'segment' && !records.trips[edit.record.tripId],
  );
  const { id: recordId, title } = edit.record;
  const droppedCount = useItinerary(
    ({ rejectedEdits }) => findDroppedSegments(rejectedEdits, recordId).length,
  );

  async function discardEdit(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.rejected.discardTitle'),
      message: t('sync.rejected.discardMessage', { title }),
      confirmLabel: t('sync.rejected.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await dismissRejectedEdit(recordId);
  }

  return (
    <Card style={styles.card}>
      <View accessible role="alert" style={styles.summary}>
        <IconTile icon="alert-circle" tone="warning" />
        <View style={styles.text}>
          <Text variant="bodyStrong">
            {edit.operation === 'delete'
              ? t('sync.rejected.notDeleted', { title })
              : t('sync.rejected.notSaved', { title })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {needsTrip ? t('sync.rejected.tripDeleted') : describeRejection(t, edit)}
          </Text>
          {droppedCount > 0 && (
            <Text variant="caption" color="textSecondary">
              {t('sync.rejected.droppedItems', { count: droppedCount })}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          size="compact"
          variant="secondary"
          label={t(canReopen ? 'sync.rejected.discard' : 'sync.acknowledge')}
          onPress={canReopen ? discardEdit : () => dismissRejectedEdit(recordId)}
          style={styles.action}
        />
        {canReopen && (
          <Button
            size="compact"
            label={t('sync.rejected.reopen')}
            onPress={() => (needsTrip ? setIsChoosingTrip(true) : openEditor())}
            style={styles.action}
          />
        )}
      </View>
      {needsTrip && (
        <TripChoiceSheet
          isVisible={isChoosingTrip}
          onSelect={openEditor}
          onClose={() => setIsChoosingTrip(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
