import { expect, type Page } from '@playwright/test';

import type { Segment } from '../../src/domain/models';
import type { Account } from './Account';

/** The alerts that a phone would have displayed, as recorded by dev/fakePush.ts. */
export function listPushes(page: Page) {
  return page.evaluate(() => globalThis.fakePush.sent.map(({ payload }) => payload));
}

/** A flight ten days ahead that has been observed once, at gate B12, and its trip. */
export async function createTrackedFlight(account: Account, flight = {}): Promise<Segment> {
  const trip = await account.createTrip();
  const segment = await account.createFlight(trip.id, { flight });
  await account.sendFlightEvent(segment, { gate: 'B12', terminal: '1' });
  return segment;
}

export async function expectGate(page: Page, gate: string): Promise<void> {
  await expect(page.getByLabel(new RegExp(`^Gate ${gate}`))).toBeVisible();
}
