import { SIGN_IN_CODE } from './support/Account';
import { expect, test } from './support/fixtures';
import { requestSignInCode } from './support/signIn';

test('an address and a code pasted with spaces open the existing account', async ({
  page,
  account,
}) => {
  await account.createTrip();
  await page.goto('/');

  await requestSignInCode(page, ` ${account.email.toUpperCase()} `);
  await page.keyboard.insertText(' 123 456\n');

  await expect(page.getByText('Spring in Lisbon')).toBeVisible();
});

test('a wrong code can be corrected', async ({ page, account }) => {
  await page.goto('/');
  await requestSignInCode(page, account.email);
  await page.keyboard.type('481926');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');

  await page.getByRole('button', { name: 'Try again' }).click();
  await page.keyboard.type(SIGN_IN_CODE);

  await expect(page.getByText('No trips yet')).toBeVisible();
});

test('a code that was already used is replaced by a new one', async ({ page, account }) => {
  await page.goto('/');
  await requestSignInCode(page, account.email);
  await account.signIn();
  await page.keyboard.type(SIGN_IN_CODE);
  await expect(page.getByRole('alert')).toContainText('That code has expired');

  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('We’ve sent you a new code')).toBeVisible();
  await page.keyboard.type(SIGN_IN_CODE);

  await expect(page.getByText('No trips yet')).toBeVisible();
});
