import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { z, type ZodType } from 'zod';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

type KeyValuePair = [key: string, text: string | null];

/** Part of every key. Raise it, with a migration, when a stored format changes. */
const FORMAT_VERSION = 1;
const USER_KEY_ROOT = `gatefold:v${FORMAT_VERSION}:user:`;

export class StorageFullError extends Error {
  override readonly name = 'StorageFullError';
}

export function getDeviceKey(name: string): string {
  return `gatefold:v${FORMAT_VERSION}:${name}`;
}

export function getUserKey(userId: string, name: string): string {
  return `${USER_KEY_ROOT}${userId}:${name}`;
}

/** Checks the fields that identify and order a stored value; the API's types declare the rest. */
export function defineFormat<Value>(requiredFields: ZodType): ZodType<Value> {
  return z.custom<Value>((value) => requiredFields.safeParse(value).success);
}

/** Returns null if `text` is missing, is not JSON, or does not match `schema`. */
function parseValue<Value>(text: string | null, schema: ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}

/** Returns null if the value is missing or unreadable. */
export async function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  return parseValue(await storage.getItem(key).catch(() => null), schema);
}

/** multiGet rejects as a whole if one key fails; the result then leaves out only that key. */
async function readEntries(
  storage: KeyValueStorage,
  keys: string[],
): Promise<readonly KeyValuePair[]> {
  try {
    return await storage.multiGet(keys);
  } catch {
    const results = await Promise.allSettled(
      keys.map(async (key): Promise<KeyValuePair> => [key, await storage.getItem(key)]),
    );
    return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
  }
}

/**
 * Reads every value whose key starts with `prefix`, and removes the invalid ones. A key that fails
 * to read stays, since the failure may be temporary.
 */
export async function readCollection<Value>(
  storage: KeyValueStorage,
  prefix: string,
  schema: ZodType<Value>,
): Promise<{ values: Value[]; unreadableCount: number }> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const values: Value[] = [];
  const invalidKeys: string[] = [];
  for (const [key, text] of await readEntries(storage, keys)) {
    const value = parseValue(text, schema);
    if (value === null) invalidKeys.push(key);
    else values.push(value);
  }
  await attemptWrite(removeKeys(storage, invalidKeys));
  return { values, unreadableCount: keys.length - values.length };
}

/** Rejects with StorageFullError: AsyncStorage reports no portable cause for a failed write. */
export async function writeValues(
  storage: KeyValueStorage,
  entries: [key: string, value: unknown][],
): Promise<void> {
  // AsyncStorage throws on an empty list.
  if (entries.length === 0) return;
  try {
    await storage.multiSet(entries.map(([key, value]) => [key, JSON.stringify(value)]));
  } catch (cause) {
    throw new StorageFullError(`Writing ${entries.length} keys failed.`, { cause });
  }
}

/** Rejects with StorageFullError: SQLite needs free space for its journal to delete a row. */
export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  try {
    await storage.multiRemove(keys);
  } catch (cause) {
    throw new StorageFullError(`Removing ${keys.length} keys failed.`, { cause });
  }
}

/** Removes the data of every user but `keptUserId`. */
export async function removeUserData(storage: KeyValueStorage, keptUserId?: string): Promise<void> {
  const isKept = (key: string) => !!keptUserId && key.startsWith(getUserKey(keptUserId, ''));
  const keys = await storage.getAllKeys();
  await removeKeys(
    storage,
    keys.filter((key) => key.startsWith(USER_KEY_ROOT) && !isKept(key)),
  );
}

/** Resolves to whether `write` succeeded, for data that the app can run without storing. */
export async function attemptWrite(write: Promise<void>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (error instanceof StorageFullError) return false;
    throw error;
  }
}
