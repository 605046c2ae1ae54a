import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isEditInTrip } from '../../domain/sync/edits';
import { useItinerary, useItineraryActions } from '../../hooks/useItinerary';
import { createStyles } from '../../theme';
import { Banner } from '../ui';
import { RejectedEditCard } from './RejectedEditCard';

/** Explains the edits that the server refused, of the trip `tripId` or of all, and storage faults. */
export function RejectedEditList({ tripId }: { tripId?: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dismissStorageFault } = useItineraryActions();
  const storageFault = useItinerary((state) => state.storageFault);
  const edits = useItinerary((state) => state.rejectedEdits).filter(
    // The trip's card accounts for the segments that were dropped with it.
    (edit) => edit.rejection.reason !== 'tripRejected' && (!tripId || isEditInTrip(edit, tripId)),
  );
  if (!storageFault && edits.length === 0) return null;

  return (
    <View style={styles.list}>
      {storageFault && (
        <Banner
          isAlert
          tone="warning"
          icon="warning"
          title={t(`sync.storage.${storageFault}.title`)}
          message={t(`sync.storage.${storageFault}.message`)}
          action={{ label: t('sync.acknowledge'), onPress: dismissStorageFault }}
        />
      )}
      {edits.map((edit) => (
        <RejectedEditCard key={edit.id} edit={edit} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ list: { gap: spacing.md } }));
