import {
  applyChanges,
  COLLECTION_NAMES,
  EMPTY_RECORDS,
  type CollectionName,
  type Records,
} from '../../domain/sync/records';
import { getDeviceDate } from '../../domain/time';
import {
  getUserKey,
  readCollection,
  readValue,
  removeKeys,
  StorageFullError,
  writeValues,
  type KeyValueStorage,
} from '../storage';
import { CHECKPOINT_FORMAT, RECORD_FORMATS, type Checkpoint } from './storedFormats';

export const INITIAL_CHECKPOINT: Checkpoint = {
  cursor: null,
  lastSyncedAt: null,
  clockOffsetMs: 0,
};

/** The stored copy of one user's server records, under one key per record. */
export class RecordCache {
  /** What storage holds now. */
  private storedRecords = EMPTY_RECORDS;
  private evictedTripIds: string[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
  ) {}

  async load(): Promise<{ records: Records; checkpoint: Checkpoint; isCorrupt: boolean }> {
    const [trips, segments, notifications, bookings, storedCheckpoint] = await Promise.all([
      this.readRecords('trips'),
      this.readRecords('segments'),
      this.readRecords('notifications'),
      this.readRecords('bookings'),
      readValue(this.storage, this.checkpointKey, CHECKPOINT_FORMAT),
    ]);
    this.storedRecords = applyChanges(EMPTY_RECORDS, {
      trips: trips.values,
      segments: segments.values,
      notifications: notifications.values,
      bookings: bookings.values,
    });
    const isCorrupt = [trips, segments, notifications, bookings].some(
      ({ unreadableCount }) => unreadableCount > 0,
    );
    const checkpoint = storedCheckpoint ?? INITIAL_CHECKPOINT;
    return {
      records: this.storedRecords,
      checkpoint: isCorrupt ? { ...checkpoint, cursor: null } : checkpoint,
      isCorrupt,
    };
  }

  /** Writes the records that differ from the stored ones, then the checkpoint that covers them. */
  async save(records: Records, checkpoint: Checkpoint): Promise<void> {
    await this.writeWithEviction(records, async () => {
      await this.writeRecords(applyChanges(records, { deletedTripIds: this.evictedTripIds }));
      const cursor = this.evictedTripIds.length > 0 ? null : checkpoint.cursor;
      await writeValues(this.storage, [[this.checkpointKey, { ...checkpoint, cursor }]]);
    });
  }

  /**
   * Runs `write`, evicting the oldest past trip of `records` each time that storage is full.
   * Rejects with StorageFullError when no past trip is left.
   */
  async writeWithEviction(records: Records, write: () => Promise<void>): Promise<void> {
    for (;;) {
      try {
        return await write();
      } catch (error) {
        const tripId = error instanceof StorageFullError && this.findEvictableTripId(records);
        if (!tripId) throw error;
        await this.evictTrip(tripId);
      }
    }
  }

  get hasEvictedTrips(): boolean {
    return this.evictedTripIds.length > 0;
  }

  private get checkpointKey(): string {
    return getUserKey(this.userId, 'checkpoint');
  }

  private getRecordKey(name: CollectionName, id: string): string {
    return getUserKey(this.userId, `${name}:${id}`);
  }

  private readRecords<Name extends CollectionName>(name: Name) {
    return readCollection(this.storage, this.getRecordKey(name, ''), RECORD_FORMATS[name]);
  }

  private findEvictableTripId(records: Records): string | undefined {
    const today = getDeviceDate(Date.now());
    return Object.values(records.trips)
      .filter(({ id, endDate }) => endDate < today && !this.evictedTripIds.includes(id))
      .sort((first, second) => first.endDate.localeCompare(second.endDate))[0]?.id;
  }

  private async evictTrip(tripId: string): Promise<void> {
    this.evictedTripIds.push(tripId);
    // The cursor goes first: it must never cover a record that storage lacks.
    await removeKeys(this.storage, [this.checkpointKey]);
    await this.removeAbsentRecords(applyChanges(this.storedRecords, { deletedTripIds: [tripId] }));
  }

  private async removeAbsentRecords(records: Records): Promise<void> {
    for (const name of COLLECTION_NAMES) {
      if (records[name] === this.storedRecords[name]) continue;
      const storedEntries = Object.entries(this.storedRecords[name]);
      const absentIds = storedEntries.map(([id]) => id).filter((id) => !records[name][id]);
      if (absentIds.length === 0) continue;
      await removeKeys(
        this.storage,
        absentIds.map((id) => this.getRecordKey(name, id)),
      );
      const keptRecords = Object.fromEntries(storedEntries.filter(([id]) => records[name][id]));
      this.storedRecords = { ...this.storedRecords, [name]: keptRecords };
    }
  }

  private async writeRecords(records: Records): Promise<void> {
    await this.removeAbsentRecords(records);
    const changedNames = COLLECTION_NAMES.filter(
      (name) => records[name] !== this.storedRecords[name],
    );
    const changedEntries = changedNames.flatMap((name) =>
      Object.entries(records[name])
        .filter(([id, record]) => record !== this.storedRecords[name][id])
        .map(([id, record]): [string, unknown] => [this.getRecordKey(name, id), record]),
    );
    await writeValues(this.storage, changedEntries);
    this.storedRecords = records;
  }
}
