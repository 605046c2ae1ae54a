import { expect, type Page } from '@playwright/test';

/** Goes from Welcome to the code screen, and waits until its input has the focus. */
export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Sign in with e-mail' }).click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('textbox', { name: '6-digit code' })).toBeFocused();
}
