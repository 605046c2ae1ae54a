import type { Coordinates } from '../../domain/map/geometry';

export type PositionResult =
  | { status: 'available'; coordinates: Coordinates }
  /** The user has not granted the permission. */
  | { status: 'denied' }
  /** The permission is granted, but location services are off or there is no fix. */
  | { status: 'unavailable' };

export const POSITION_TIMEOUT_MS = 10_000;

export interface LocationService {
  /** Reads the permission without a prompt. */
  hasPermission(): Promise<boolean>;
  /** Prompts for the permission if necessary. Never rejects. */
  requestPosition(): Promise<PositionResult>;
}
