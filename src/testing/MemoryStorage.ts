import type { KeyValueStorage } from '../services/storage';

/** One device's AsyncStorage, with a size limit that a test can set. */
export class MemoryStorage implements KeyValueStorage {
  values = new Map<string, string>();
  /** In characters of all values. A write that exceeds it fails and changes nothing. */
  capacity = Infinity;

  get size(): number {
    return [...this.values.values()].join('').length;
  }

  getAllKeys = async () => [...this.values.keys()];

  getItem = async (key: string) => this.values.get(key) ?? null;

  multiGet = async (keys: readonly string[]) =>
    keys.map((key): [string, string | null] => [key, this.values.get(key) ?? null]);

  multiSet = async (entries: readonly (readonly [string, string])[]) => {
    const previousValues = this.values;
    this.values = new Map([...previousValues, ...entries]);
    if (this.capacity === Infinity || this.size <= this.capacity) return;
    this.values = previousValues;
    throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  };

  multiRemove = async (keys: readonly string[]) => keys.forEach((key) => this.values.delete(key));
}
