import type { Edit } from '../../domain/sync/edits';
import {
  getUserKey,
  readCollection,
  removeKeys,
  writeValues,
  type KeyValueStorage,
} from '../storage';
import { EDIT_FORMAT } from './storedFormats';

/** The stored pending and rejected edits of one user, under one key per edit. */
export class EditQueue {
  /** What storage holds now. */
  private storedEdits: Edit[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
  ) {}

  async load(): Promise<{ edits: Edit[]; isCorrupt: boolean }> {
    const { values, unreadableCount } = await readCollection(
      this.storage,
      this.getEditKey(''),
      EDIT_FORMAT,
    );
    this.storedEdits = values.sort((first, second) => first.sequence - second.sequence);
    return { edits: this.storedEdits, isCorrupt: unreadableCount > 0 };
  }

  /** Writes before it removes, so that an interruption can repeat an edit but not lose one. */
  async save(edits: Edit[]): Promise<void> {
    const storedEdits = new Set(this.storedEdits);
    const changedEdits = edits.filter((edit) => !storedEdits.has(edit));
    await writeValues(
      this.storage,
      changedEdits.map((edit) => [this.getEditKey(edit.id), edit]),
    );
    const editIds = new Set(edits.map(({ id }) => id));
    await removeKeys(
      this.storage,
      this.storedEdits.filter(({ id }) => !editIds.has(id)).map(({ id }) => this.getEditKey(id)),
    );
    this.storedEdits = edits;
  }

  private getEditKey(editId: string): string {
    return getUserKey(this.userId, `edits:${editId}`);
  }
}
