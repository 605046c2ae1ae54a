import { expect, test } from '../support/fixtures';

test('welcome and sign-in', async ({ page, account, capture }) => {
  await page.goto('/');
  const signInButton = page.getByRole('button', { name: 'Sign in with e-mail' });
  await expect(signInButton).toBeVisible();
  await capture('welcome');

  await signInButton.click();
  const emailField = page.getByRole('textbox', { name: 'E-mail address' });
  await expect(emailField).toBeVisible();
  await capture('sign-in-email');

  await emailField.fill('traveller@example');
  await emailField.press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-email-error');

  await emailField.fill(account.email);
  await emailField.press('Enter');
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.fill('481');
  await capture('sign-in-code');

  await codeField.fill('481926');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-code-error');
});

test('an expired session', async ({ page, account, openApp, capture }) => {
  await account.call('POST', '/auth/sign-out');
  await openApp();
  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await capture('welcome-session-expired');
});

test.describe('in German on a narrow phone', () => {
  test.use({ locale: 'de-DE', viewport: { width: 320, height: 568 } });

  test('welcome and sign-in', async ({ page, account, capture }) => {
    await page.goto('/');
    const signInButton = page.getByRole('button', { name: 'Mit E-Mail anmelden' });
    await expect(signInButton).toBeVisible();
    await capture('welcome-german');

    await signInButton.click();
    await page.getByRole('textbox', { name: 'E-Mail-Adresse' }).fill(account.email);
    await capture('sign-in-email-german');

    await page.getByRole('button', { name: 'Code senden' }).click();
    await page.getByRole('textbox', { name: '6-stelliger Code' }).fill('481926');
    await expect(page.getByRole('alert')).toBeVisible();
    await capture('sign-in-code-error-german');
  });
});
