import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand';

import { correctClockOffset, type ClockSample } from '../../domain/sync/clockOffset';
import type { Edit, Rejection } from '../../domain/sync/edits';
import {
  applyChanges,
  EMPTY_RECORDS,
  type RecordChanges,
  type Records,
} from '../../domain/sync/records';
import { rejectEdit, removeAcceptedEdit } from '../../domain/sync/rejections';
import { attemptWrite, type KeyValueStorage } from '../storage';
import { EditQueue } from './EditQueue';
import { deriveState, type ItineraryState } from './itineraryState';
import { INITIAL_CHECKPOINT, RecordCache } from './RecordCache';

export interface PullResult {
  pages: RecordChanges[];
  /** The pages hold every record, so any other record is gone. */
  isComplete: boolean;
  cursor: string;
  clockSample: ClockSample;
}

export interface EditContext {
  edits: Edit[];
  records: Records;
  /** The device's time, corrected to the server's clock. */
  now: number;
}

/**
 * One user's data on this device: the records as the server last sent them, and the edits that it
 * has not accepted. Every change goes to storage and to `store`, one change at a time.
 */
export class Replica {
  private readonly mutex = new Mutex();
  private readonly cache: RecordCache;
  private readonly queue: EditQueue;
  private serverRecords = EMPTY_RECORDS;
  private edits: Edit[] = [];
  private checkpoint = INITIAL_CHECKPOINT;
  private hasReportedFullStorage = false;
  isClosed = false;

  constructor(
    readonly store: StoreApi<ItineraryState>,
    storage: KeyValueStorage,
    userId: string,
    readonly getDeviceTime: () => number,
  ) {
    this.cache = new RecordCache(storage, userId);
    this.queue = new EditQueue(storage, userId);
  }

  get cursor(): string | null {
    return this.checkpoint.cursor;
  }

  get nextPendingEdit(): Edit | undefined {
    return this.isClosed ? undefined : this.edits.find((edit) => !edit.rejection);
  }

  load(): Promise<void> {
    return this.runChange(async () => {
      const [cached, queued] = await Promise.all([this.cache.load(), this.queue.load()]);
      this.serverRecords = cached.records;
      this.checkpoint = cached.checkpoint;
      this.edits = queued.edits;
      this.publishState();
      if (cached.isCorrupt) {
        this.store.setState({ storageFault: 'corruptCache' });
        await this.persistState();
      }
      if (queued.isCorrupt) this.store.setState({ storageFault: 'corruptEdit' });
    });
  }

  /** Resolves when no write is running. Later changes are ignored. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.mutex.waitForUnlock();
  }

  /** Stores the list that `getEdits` returns, and only then shows it. Rejects if storage is full. */
  updateEdits(getEdits: (context: EditContext) => Edit[]): Promise<void> {
    return this.runChange(async () => {
      const edits = getEdits({
        edits: this.edits,
        records: this.store.getState().records,
        now: this.getDeviceTime() + this.checkpoint.clockOffsetMs,
      });
      await this.cache.writeWithEviction(this.serverRecords, () => this.queue.save(edits));
      this.edits = edits;
      this.publishState();
      if (this.cache.hasEvictedTrips) await this.persistState();
    });
  }

  confirmEdit(edit: Edit, changes: RecordChanges): Promise<void> {
    return this.runChange(async () => {
      this.serverRecords = applyChanges(this.serverRecords, changes);
      this.edits = removeAcceptedEdit(this.edits, edit);
      this.publishState();
      await this.persistState();
    });
  }

  rejectEdit(edit: Edit, rejection: Rejection): Promise<void> {
    return this.runChange(async () => {
      this.edits = rejectEdit(this.edits, edit, rejection);
      this.publishState();
      await this.persistState();
    });
  }

  applyPull({ pages, isComplete, cursor, clockSample }: PullResult): Promise<void> {
    return this.runChange(async () => {
      const baseRecords = isComplete ? EMPTY_RECORDS : this.serverRecords;
      this.serverRecords = pages.reduce(applyChanges, baseRecords);
      this.checkpoint = {
        cursor,
        lastSyncedAt: clockSample.receivedAt,
        clockOffsetMs: correctClockOffset(this.checkpoint.clockOffsetMs, clockSample),
      };
      this.publishState({ syncError: null });
      await this.persistState();
    });
  }

  private runChange(change: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => (this.isClosed ? undefined : change()));
  }

  private publishState(otherState?: Partial<ItineraryState>): void {
    this.store.setState((state) => ({
      ...deriveState(state, this.serverRecords, this.edits),
      lastSyncedAt: this.checkpoint.lastSyncedAt,
      ...otherState,
    }));
  }

  /** The server has this state too, so a failed write only causes a later download. */
  private async persistState(): Promise<void> {
    const isCacheSaved = await attemptWrite(this.cache.save(this.serverRecords, this.checkpoint));
    const isQueueSaved = await attemptWrite(this.queue.save(this.edits));
    const isFull = !isCacheSaved || !isQueueSaved || this.cache.hasEvictedTrips;
    if (isFull && !this.hasReportedFullStorage) {
      this.hasReportedFullStorage = true;
      this.store.setState({ storageFault: 'storageFull' });
    }
  }
}
