import { expect, type Locator, type Page } from '@playwright/test';

import type { Account } from './Account';

export const APPROVED_CARD = '4242 4242 4242 4242';
export const DECLINED_CARD = '4000 0000 0000 0002';
export const TIMEOUT_CARD = '4000 0000 0000 0119';

export function getOfferCards(page: Page): Locator {
  return page.getByRole('button', { name: /€\d/ });
}

export async function searchPrefilledFlights(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: /^From, FRA/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^To, LIS/ })).toBeVisible();
  await page.getByRole('button', { name: 'Search flights' }).click();
}

export async function openPaymentSheet(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Full name' }).fill('Test Traveller');
  await page.getByRole('button', { name: 'Continue to payment' }).click();
}

export async function submitCard(page: Page, cardNumber: string): Promise<void> {
  await page.getByLabel(/^Card number/).fill(cardNumber);
  await page.getByLabel('Expiry').fill(`08/${new Date().getFullYear() + 2}`);
  await page.getByLabel('Security code').fill('123');
  await page.getByRole('button', { name: /^Pay / }).click();
}

export async function payForFirstOffer(page: Page, cardNumber: string): Promise<void> {
  await getOfferCards(page).first().click();
  await openPaymentSheet(page);
  await submitCard(page, cardNumber);
}

/** Makes the provider refuse the offer of the next payment. */
export async function expireOfferAtPayment(page: Page, account: Account): Promise<void> {
  await page.route(
    '**/bookings',
    async (route) => {
      await account.call('POST', `/dev/offers/${route.request().postDataJSON().offerId}/expiry`);
      await route.continue();
    },
    { times: 1 },
  );
}

/** Lets the next payment reach the server, and drops its response. */
export async function dropPaymentResponse(page: Page): Promise<void> {
  await page.route(
    '**/bookings',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
