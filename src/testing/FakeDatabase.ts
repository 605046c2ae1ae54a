import type { Segment, Trip } from '../domain/models';
import { mergeFlightObservation } from '../domain/sync/flightObservation';
import { COLLECTION_NAMES, type CollectionName, type RecordChanges } from '../domain/sync/records';
import { ApiError } from '../services/api/ApiError';

type EditableName = 'trips' | 'segments';

interface Row {
  name: CollectionName;
  record: { id: string; updatedAt?: string; tripId?: string };
  revision: number;
  isDeleted: boolean;
}

/** One user's records under the server's sync rules, which docs/sync.md describes. */
export class FakeDatabase {
  private readonly rows = new Map<string, Row>();
  private revision = 0;
  pageSize = 500;

  constructor(private readonly getTime: () => number) {}

  listRecords<Value>(name: CollectionName): Value[] {
    return this.listRows(name).map(({ record }) => record as Value);
  }

  /** Stores `changes` with no checks, as the server's own jobs do. */
  writeChanges(changes: RecordChanges): void {
    for (const name of COLLECTION_NAMES) {
      changes[name]?.forEach((record) => this.writeRow(name, record));
    }
    changes.deletedTripIds?.forEach((id) => this.deleteRow(id));
    changes.deletedSegmentIds?.forEach((id) => this.deleteRow(id));
  }

  saveRecord(name: EditableName, input: Trip | Segment, mayCreate: boolean): Row['record'] {
    const row = this.rows.get(input.id);
    const parentRow = 'tripId' in input ? this.rows.get(input.tripId) : null;
    if (row?.isDeleted || parentRow?.isDeleted) {
      throw new ApiError(410, 'record_deleted', `${input.id} or its trip has been deleted`);
    }
    if ((!row && !mayCreate) || parentRow === undefined) {
      throw new ApiError(404, 'not_found', `${input.id} or its trip was not found`);
    }
    const updatedAt = this.clampTime(input.updatedAt);
    const isReplay = row && mayCreate && Date.parse(updatedAt) <= Date.parse(row.record.updatedAt!);
    if (isReplay) return row.record;
    if (row) this.assertNotEditedAfter([row], updatedAt);
    const record = { ...input, updatedAt };
    if ('flight' in record) record.flight = mergeFlightObservation(record, row?.record as Segment);
    this.writeRow(name, record);
    return record;
  }

  deleteRecord(id: string, updatedAt: string): void {
    const row = this.rows.get(id);
    if (!row) throw new ApiError(404, 'not_found', `${id} was not found`);
    if (row.isDeleted) return;
    this.assertNotEditedAfter([row, ...this.listSegmentRows(id)], this.clampTime(updatedAt));
    this.deleteRow(id);
  }

  readChanges(cursor: number) {
    if (cursor > this.revision) throw new ApiError(410, 'cursor_expired', `${cursor} is ahead`);
    const changedRows = [...this.rows.values()]
      .filter(({ revision }) => revision > cursor)
      .sort((first, second) => first.revision - second.revision);
    const page = changedRows.slice(0, this.pageSize);
    const select = (name: CollectionName, isDeleted = false) =>
      page
        .filter((row) => row.name === name && row.isDeleted === isDeleted)
        .map((row) => row.record);
    return {
      cursor: String(page.at(-1)?.revision ?? cursor),
      hasMore: changedRows.length > page.length,
      serverTime: new Date(this.getTime()).toISOString(),
      ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, select(name)])),
      deletedTripIds: select('trips', true).map(({ id }) => id),
      deletedSegmentIds: select('segments', true).map(({ id }) => id),
    };
  }

  private listRows(name: CollectionName): Row[] {
    return [...this.rows.values()].filter((row) => row.name === name && !row.isDeleted);
  }

  private listSegmentRows(tripId: string): Row[] {
    return this.listRows('segments').filter(({ record }) => record.tripId === tripId);
  }

  private writeRow(name: CollectionName, record: Row['record'], isDeleted = false): void {
    this.rows.set(record.id, { name, record, isDeleted, revision: ++this.revision });
  }

  private deleteRow(id: string): void {
    for (const row of [...this.listSegmentRows(id), this.rows.get(id)!]) {
      this.writeRow(row.name, row.record, true);
    }
  }

  private clampTime(timestamp: string): string {
    return new Date(Math.min(Date.parse(timestamp), this.getTime())).toISOString();
  }

  private assertNotEditedAfter(rows: Row[], updatedAt: string): void {
    if (rows.some(({ record }) => Date.parse(record.updatedAt!) > Date.parse(updatedAt))) {
      throw new ApiError(409, 'edit_conflict', `The record was edited after ${updatedAt}`);
    }
  }
}
