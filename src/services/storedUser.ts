import { z } from 'zod';

import type { User } from '../domain/models';
import {
  defineFormat,
  getDeviceKey,
  readValue,
  removeKeys,
  writeValues,
  type KeyValueStorage,
} from './storage';

const USER_KEY = getDeviceKey('currentUser');

const USER_FORMAT = defineFormat<User>(z.object({ id: z.string(), email: z.string() }));

export function readStoredUser(storage: KeyValueStorage): Promise<User | null> {
  return readValue(storage, USER_KEY, USER_FORMAT);
}

export function writeStoredUser(storage: KeyValueStorage, user: User): Promise<void> {
  return writeValues(storage, [[USER_KEY, user]]);
}

export function removeStoredUser(storage: KeyValueStorage): Promise<void> {
  return removeKeys(storage, [USER_KEY]);
}
